import { type ComponentProps, memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/src/components/icon";
import { Label, type Tone } from "@/src/components/label";
import { RouteMap } from "@/src/features/map/components/route-map";

import type { Fix, Reception } from "../domain/fix";

const TONES: Record<Reception, Tone> = {
  searching: "muted",
  weak: "error",
  fair: "text",
  good: "live",
};

type Props = Pick<ComponentProps<typeof RouteMap>, "routes"> & {
  fix: Fix | null;
  reception: Reception;
};

/** The live map, with the state of the GPS in its corner. */
export const SignalMap = memo(function SignalMap({ routes, fix, reception }: Props) {
  const { t } = useTranslation("recorder");
  return (
    <View className="min-h-32 flex-1 overflow-hidden rounded-card border border-border">
      {fix ? (
        <RouteMap label={t("map")} routes={routes} position={fix} />
      ) : (
        <View className="flex-1 items-center justify-center gap-2 bg-card px-6 pb-4 pt-10">
          <Icon name="locate-outline" size={32} tone="muted" />
          <Label size="small" tone="muted" className="text-center">
            {t("noFix")}
          </Label>
        </View>
      )}
      <View
        aria-live="polite"
        className="pointer-events-none absolute left-2 top-2 flex-row items-center gap-1.5 rounded-full border border-border bg-page px-2.5 py-1"
      >
        <Icon name="navigate" size={13} tone={TONES[reception]} />
        <Label size="caption" tone={TONES[reception]} confined>
          {t(`reception.${reception}`)}
        </Label>
      </View>
    </View>
  );
});
