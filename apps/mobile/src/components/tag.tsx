import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Label } from "./label";

type Props = { icon: IconName; label: string };

export function Tag({ icon, label }: Props) {
  return (
    <View className="max-w-full flex-row items-center gap-1 rounded-full bg-raised px-2 py-1">
      <Icon name={icon} size={13} tone="muted" />
      <Label size="caption" className="shrink" numberOfLines={1}>
        {label}
      </Label>
    </View>
  );
}
