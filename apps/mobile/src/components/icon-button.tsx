import { Pressable } from "react-native";

import { Icon, type IconName } from "./icon";

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
  filled?: boolean;
};

export function IconButton({ label, icon, onPress, disabled = false, filled = false }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${filled ? "border border-border bg-card" : ""} ${disabled ? "opacity-30" : "opacity-100"}`}
    >
      <Icon name={icon} size={22} />
    </Pressable>
  );
}
