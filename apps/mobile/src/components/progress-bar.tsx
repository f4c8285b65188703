import { View } from "react-native";

/** Without `percent`, the end is not known yet. */
type Props = { label: string; percent?: number };

export function ProgressBar({ label, percent }: Props) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-raised"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent ?? 0}%` }} />
    </View>
  );
}
