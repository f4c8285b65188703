import type { Access } from "@/src/features/permissions/domain/access";

export const PANELS = ["receipt", "wall", "privacy"] as const;

export type Prompt = "health" | "location" | "notifications";
export type Step = (typeof PANELS)[number] | Prompt;

/** Only what the system can still ask for. A browser is asked for its location by the recorder. */
export function promptsDue(
  { health, location, notifications }: Access,
  isBrowser: boolean,
): Prompt[] {
  const due: Record<Prompt, boolean> = {
    health: health.read === "unasked",
    location: location.grant === "unasked" && !isBrowser,
    notifications: notifications === "unasked",
  };
  return (Object.keys(due) as Prompt[]).filter((prompt) => due[prompt]);
}
