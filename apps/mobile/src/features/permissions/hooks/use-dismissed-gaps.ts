import { useMutation, useQuery } from "@tanstack/react-query";

import { isFlagSet, setFlag } from "@/src/lib/flags";

import { type Gap, GAPS } from "../domain/gaps";

async function readDismissed(): Promise<Gap[]> {
  const gaps = Object.keys(GAPS) as Gap[];
  const flags = await Promise.all(gaps.map((gap) => isFlagSet(`dismissed-${gap}`)));
  return gaps.filter((_, index) => flags[index]);
}

export function useDismissedGaps() {
  const { data: dismissed, refetch } = useQuery({
    queryKey: ["dismissed-gaps"],
    queryFn: readDismissed,
  });
  const { mutate: dismiss } = useMutation({
    mutationFn: (gap: Gap) => setFlag(`dismissed-${gap}`),
    onSuccess: () => refetch(),
  });
  return { dismissed, dismiss };
}
