import { MATERIAL_IDS, TEMPLATE_IDS } from "@route-receipt/receipt";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/src/components/icon";
import { Label } from "@/src/components/label";

const LINES = [
  ["receipts", "receipt-outline"],
  ["periods", "calendar-outline"],
  ["wall", "flame-outline"],
  ["looks", "color-palette-outline"],
] as const;

export function PerkList() {
  const { t } = useTranslation("pro");
  const counts = { templates: TEMPLATE_IDS.length, materials: MATERIAL_IDS.length };
  return (
    <View role="list" className="gap-1.5">
      {LINES.map(([line, icon]) => (
        <View key={line} role="listitem" className="flex-row items-center gap-2.5">
          <Icon name={icon} size={18} tone="accent" />
          <Label className="flex-1">{t(`perks.${line}`, counts)}</Label>
        </View>
      ))}
    </View>
  );
}
