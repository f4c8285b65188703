import Ionicons from "@expo/vector-icons/Ionicons";
import type { WorkoutType } from "@route-receipt/workout";

import type { Tone } from "./label";
import { useTheme } from "./theme/theme-scope";

export type IconName = keyof typeof Ionicons.glyphMap;

export const TYPE_ICONS: Record<WorkoutType, IconName> = {
  run: "walk-outline",
  walk: "footsteps-outline",
  hike: "trail-sign-outline",
  ride: "bicycle-outline",
  elliptical: "infinite-outline",
  strength: "barbell-outline",
  other: "pulse-outline",
};

type Props = { name: IconName; size?: number; tone?: Tone };

/** Decoration: the control around it carries the label. */
export function Icon({ name, size = 20, tone = "text" }: Props) {
  return <Ionicons name={name} size={size} color={useTheme().colours[tone]} aria-hidden />;
}
