import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { Platform, TextInput, type TextInputProps, View } from "react-native";

import { Label } from "./label";
import { useTheme } from "./theme/theme-scope";

type Props = TextInputProps & {
  label: string;
  error?: string;
  /** Lets the sheet around it rise with the keyboard. */
  inSheet?: boolean;
};

export function Field({ label, error, inSheet = false, ...input }: Props) {
  const { colours } = useTheme();
  const Input = inSheet && Platform.OS !== "web" ? BottomSheetTextInput : TextInput;
  return (
    <View className="gap-1">
      <Label size="caption" tone="muted">
        {label}
      </Label>
      <View className={`rounded-card border bg-card ${error ? "border-error" : "border-border"}`}>
        <Input
          aria-label={label}
          placeholderTextColor={colours.muted}
          style={{
            minHeight: 46,
            paddingHorizontal: 14,
            borderRadius: 14,
            fontSize: 16,
            color: colours.text,
          }}
          {...input}
        />
      </View>
      {error && (
        <Label role="alert" size="small" tone="error">
          {error}
        </Label>
      )}
    </View>
  );
}
