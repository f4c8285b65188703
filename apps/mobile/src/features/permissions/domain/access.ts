import type { HealthAccess } from "@/src/features/health/domain/health-store";

/** "unasked" for as long as the system will still show its prompt. */
export type PromptGrant = "granted" | "denied" | "unasked";

export type LocationAccess = {
  grant: PromptGrant;
  precise: boolean;
  /** True wherever the platform has no further permission to give. */
  always: boolean;
};

export type Access = {
  health: HealthAccess;
  /** An import has ended, and nothing has ever come from another app. */
  healthLooksEmpty: boolean;
  location: LocationAccess;
  notifications: PromptGrant | "unavailable";
};

export function grantOf({
  granted,
  canAskAgain,
}: {
  granted: boolean;
  canAskAgain: boolean;
}): PromptGrant {
  if (granted) return "granted";
  return canAskAgain ? "unasked" : "denied";
}
