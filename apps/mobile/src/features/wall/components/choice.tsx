import { View } from "react-native";

import { Label } from "@/src/components/label";
import { Segmented } from "@/src/components/segmented";

type Props<Value extends string> = {
  label: string;
  /** In the order shown. */
  names: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

/** A segmented control under its name. */
export function Choice<Value extends string>({ label, names, value, onChange }: Props<Value>) {
  const options = (Object.keys(names) as Value[]).map((key) => ({ value: key, label: names[key] }));
  return (
    <View className="gap-1">
      <Label size="caption" tone="muted" aria-hidden>
        {label}
      </Label>
      <Segmented label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}
