import type { PromptGrant } from "@/src/features/permissions/domain/access";

export type WorkoutNotification = { workoutId: string; title: string; body: string };

export type Notifier = {
  readAccess(): Promise<PromptGrant | "unavailable">;
  requestAccess(): Promise<void>;
  post(notification: WorkoutNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports each tap once, the one that launched the app included. */
  watchTaps(onTap: (workoutId: string) => void): () => void;
};
