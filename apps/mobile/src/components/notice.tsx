import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Label, type Tone } from "./label";

type Props = { icon: IconName; tone?: Tone; title: string; message?: string; children?: ReactNode };

/** A banner. Its children are the steps or buttons that put things right. */
export function Notice({ icon, tone = "accent", title, message, children }: Props) {
  return (
    <Card className="gap-2.5 border border-border">
      <View className="flex-row gap-2.5">
        <Icon name={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Label size="strong">{title}</Label>
          {message && (
            <Label size="small" tone="muted">
              {message}
            </Label>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}
