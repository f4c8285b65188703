import { Pressable, View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Label } from "./label";

type Props = {
  label: string;
  icon?: IconName;
  /** Makes it a toggle. Left out, the pill is a button. */
  on?: boolean;
  onPress: () => void;
};

export function Pill({ label, icon, on, onPress }: Props) {
  const tone = on ? "on-accent" : "text";
  return (
    <Pressable
      role={on === undefined ? "button" : "checkbox"}
      aria-checked={on}
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 shrink justify-center active:opacity-70"
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1.5 ${on ? "border-accent bg-accent" : "border-border bg-card"}`}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Label size="small" tone={tone} className="shrink font-semibold" numberOfLines={1} confined>
          {label}
        </Label>
      </View>
    </Pressable>
  );
}
