import { createSignal } from "./signal";

type Toast = { message: string; action?: { label: string; onPress: () => void } };

export const shownToast = createSignal<Toast | null>(null);

export function showToast(message: string, action?: Toast["action"]): void {
  shownToast.set({ message, action });
}
