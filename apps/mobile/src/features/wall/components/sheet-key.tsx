import { drawHeatKey, HEAT_KEY_SIZE, heatCeiling, type Sheet, typesOf } from "@route-receipt/wall";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DrawingView } from "@/src/components/canvas/drawing-view";
import { useTheme } from "@/src/components/theme/theme-scope";

import { Hint } from "./footer";
import { useLook } from "../hooks/use-look";

type Props = { sheet: Sheet };

export function HeatKey({ sheet }: Props) {
  const { t } = useTranslation("wall");
  const look = useLook();
  const ceiling = useMemo(() => heatCeiling(sheet), [sheet]);
  return (
    <View accessible role="img" aria-label={t("heatKey", { ceiling })}>
      <DrawingView drawing={[...drawHeatKey(ceiling, look)]} size={HEAT_KEY_SIZE} />
    </View>
  );
}

export function TypeKey({ sheet }: Props) {
  const { t } = useTranslation();
  const { typeColours } = useTheme();
  return typesOf(sheet.panels.flatMap(({ cluster }) => cluster.routes)).map((type) => (
    <View key={type} className="shrink flex-row items-center gap-1">
      <View className="h-1 w-3 rounded-full" style={{ backgroundColor: typeColours[type] }} />
      <Hint text={t(`types.${type}`)} />
    </View>
  ));
}
