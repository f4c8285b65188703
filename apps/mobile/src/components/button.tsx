import { ActivityIndicator, Pressable } from "react-native";

import { Icon, type IconName } from "./icon";
import { Label, type Tone } from "./label";
import { useTheme } from "./theme/theme-scope";

const LOOKS = {
  primary: { surface: "bg-accent", tone: "on-accent" },
  secondary: { surface: "border border-border bg-card", tone: "text" },
  live: { surface: "bg-live", tone: "on-live" },
  danger: { surface: "border border-border bg-card", tone: "error" },
  quiet: { surface: "", tone: "accent" },
} as const satisfies Record<string, { surface: string; tone: Tone }>;

type Props = {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  look = "primary",
  icon,
  busy = false,
  disabled = false,
  className = "",
}: Props) {
  const { surface, tone } = LOOKS[look];
  const { colours } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-card px-4 py-2 active:opacity-70 ${surface} ${disabled ? "opacity-40" : "opacity-100"} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Label size="strong" tone={tone} className="shrink text-center">
        {label}
      </Label>
    </Pressable>
  );
}
