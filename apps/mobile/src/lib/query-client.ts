import { MutationCache, QueryClient } from "@tanstack/react-query";

import { store } from "@/db";
import type { Topic } from "@/db/store";

import { explainFault } from "./faults";
import { sleep } from "./sleep";
import { showToast } from "./toast";

/** An import writes many times a second, and screens need not follow every write. */
const REFRESH_GAP_MS = 400;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Everything is on the device: nothing waits for a network, or goes stale without a write.
    queries: {
      networkMode: "always",
      staleTime: Infinity,
      gcTime: 60_000,
      retry: false,
      structuralSharing: false,
    },
    mutations: { networkMode: "always" },
  },
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, mutation) => {
      if (!mutation.options.onError) showToast(explainFault(error));
    },
  }),
});

const refreshing = new Map<Topic, { again: boolean }>();

async function refresh(topic: Topic): Promise<void> {
  const running = refreshing.get(topic);
  if (running) {
    running.again = true;
    return;
  }
  const run = { again: false };
  refreshing.set(topic, run);
  // A first read that is still under way may have missed the write.
  await queryClient.cancelQueries({ queryKey: [topic] });
  await queryClient.invalidateQueries({ queryKey: [topic] });
  if (topic === "workouts") await sleep(REFRESH_GAP_MS);
  refreshing.delete(topic);
  if (run.again) await refresh(topic);
}

store.onChange(refresh);
