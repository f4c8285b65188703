import type { Access, LocationAccess } from "./access";

export type Remedy =
  | "askHealth"
  | "askLocation"
  | "askNotifications"
  | "openHealth"
  | "installHealth"
  | "openSettings";

type GapRule = {
  remedy: Remedy;
  /** A firm banner stays until the gap is closed. A soft one can be dismissed for good. */
  banner?: "firm" | "soft";
};

/** Each way in which a permission can fall short. */
export const GAPS = {
  healthNeedsInstall: { remedy: "installHealth", banner: "soft" },
  healthUnasked: { remedy: "askHealth", banner: "firm" },
  healthDenied: { remedy: "openHealth", banner: "firm" },
  healthRecentOnly: { remedy: "openHealth", banner: "soft" },
  healthLooksEmpty: { remedy: "openHealth", banner: "soft" },
  healthWriteDenied: { remedy: "openHealth", banner: "firm" },
  locationUnasked: { remedy: "askLocation" },
  locationDenied: { remedy: "openSettings", banner: "soft" },
  locationApproximate: { remedy: "openSettings", banner: "soft" },
  locationNotAlways: { remedy: "openSettings" },
  notificationsUnasked: { remedy: "askNotifications" },
  notificationsDenied: { remedy: "openSettings" },
} as const satisfies Record<string, GapRule>;

export type Gap = keyof typeof GAPS;
export type Standing = Gap | "allowed" | "unavailable";
export type ChecklistItem = "healthRead" | "healthWrite" | "location" | "notifications";

export const isGap = (standing: Standing): standing is Gap => standing in GAPS;

export function bannerOf(gap: Gap): GapRule["banner"] {
  return (GAPS[gap] as GapRule).banner;
}

const HEALTH_STANDINGS = {
  granted: "allowed",
  undisclosed: "allowed",
  recentOnly: "healthRecentOnly",
  denied: "healthDenied",
  unasked: "healthUnasked",
  needsInstall: "healthNeedsInstall",
  unavailable: "unavailable",
} as const;

const NOTIFICATION_STANDINGS = {
  granted: "allowed",
  denied: "notificationsDenied",
  unasked: "notificationsUnasked",
  unavailable: "unavailable",
} as const;

export function locationStanding({ grant, precise, always }: LocationAccess): Standing {
  if (grant !== "granted") return grant === "denied" ? "locationDenied" : "locationUnasked";
  if (!precise) return "locationApproximate";
  return always ? "allowed" : "locationNotAlways";
}

export function checklistOf(access: Access): Record<ChecklistItem, Standing> {
  const { read, write } = access.health;
  const reading = HEALTH_STANDINGS[read];
  return {
    healthRead: reading === "allowed" && access.healthLooksEmpty ? "healthLooksEmpty" : reading,
    healthWrite: write === "denied" ? "healthWriteDenied" : HEALTH_STANDINGS[write],
    location: locationStanding(access.location),
    notifications: NOTIFICATION_STANDINGS[access.notifications],
  };
}

/** One banner at a time: the first firm gap, or else the first soft one that is not dismissed. */
export function bannerGap(access: Access, dismissed: readonly Gap[]): Gap | null {
  const gaps = Object.values(checklistOf(access)).filter(isGap);
  // This is how "Don't Allow" looks on iOS, which reports the refusal to write and hides the other.
  if (gaps.includes("healthLooksEmpty") && gaps.includes("healthWriteDenied"))
    return "healthDenied";
  return (
    gaps.find((gap) => bannerOf(gap) === "firm") ??
    gaps.find((gap) => bannerOf(gap) === "soft" && !dismissed.includes(gap)) ??
    null
  );
}
