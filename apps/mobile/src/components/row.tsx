import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, Switch, View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Label, type Tone } from "./label";
import { useTheme } from "./theme/theme-scope";

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown at the right, in place of the chevron that a pressable row gets. */
  trailing?: ReactNode;
  busy?: boolean;
  onPress?: () => void;
};

const LAYOUT = "min-h-12 flex-row items-center gap-3 py-2";

export function Row({ title, detail, icon, tone, trailing, busy = false, onPress }: Props) {
  const { colours } = useTheme();
  const arrow = busy ? (
    <ActivityIndicator aria-hidden color={colours.muted} />
  ) : (
    <Icon name="chevron-forward" size={16} tone="muted" />
  );
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? "muted"} />}
      <View className="flex-1">
        <Label size="strong" tone={tone}>
          {title}
        </Label>
        {detail && (
          <Label size="small" tone="muted">
            {detail}
          </Label>
        )}
      </View>
      {trailing ?? (onPress && arrow)}
    </>
  );
  if (!onPress) return <View className={LAYOUT}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      className={`${LAYOUT} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}

type SwitchRowProps = Pick<Props, "title" | "detail" | "icon"> & {
  on: boolean;
  onChange: (on: boolean) => void;
};

export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  const { colours } = useTheme();
  return (
    <Row
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={on}
          onValueChange={onChange}
          trackColor={{ true: colours.live, false: colours.muted }}
        />
      }
    />
  );
}
