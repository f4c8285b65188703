import { View } from "react-native";

import { Label } from "./label";

type Props = { steps: readonly string[] };

export function NumberedSteps({ steps }: Props) {
  return (
    <View role="list" className="gap-1.5">
      {steps.map((step, index) => (
        <View key={step} role="listitem" className="flex-row gap-2.5">
          <Label size="small" tone="muted" className="min-w-5 text-center font-semibold">
            {index + 1}
          </Label>
          <Label size="small" className="flex-1">
            {step}
          </Label>
        </View>
      ))}
    </View>
  );
}
