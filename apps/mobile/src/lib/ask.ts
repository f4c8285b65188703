import { createSignal } from "./signal";

export type Question<Answer extends string = string> = {
  title: string;
  message?: string;
  /** The first is the default. */
  answers: { id: Answer; label: string; destructive?: boolean }[];
};

export const openQuestion = createSignal<
  (Question & { settle: (answer: string | null) => void }) | null
>(null);

/** A dialog that also works in a browser, where `Alert` does nothing. Null if it is dismissed. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  openQuestion.get()?.settle(null);
  return new Promise((resolve) => {
    const settle = (answer: string | null): void => {
      openQuestion.set(null);
      resolve(answer as Answer | null);
    };
    openQuestion.set({ ...question, settle });
  });
}
