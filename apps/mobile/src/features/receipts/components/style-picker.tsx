import { MATERIAL_IDS, printReceipt, TEMPLATE_IDS } from "@route-receipt/receipt";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { FlatList } from "react-native-gesture-handler";

import { Icon } from "@/src/components/icon";
import { Label } from "@/src/components/label";
import { Sheet } from "@/src/components/sheet";
import type { Perk } from "@/src/features/pro/domain/tiers";
import { useIsLocked, useIsPro } from "@/src/features/pro/hooks/use-entitlement";
import { useChangeSettings } from "@/src/features/settings/hooks/use-settings";

import { Paper } from "./paper";
import { type Receipt, useReceiptWording } from "../hooks/use-receipt";

export type StyleKind = "template" | "material";

type Style = Pick<Receipt["options"], "templateId" | "materialId">;
type Choice = { name: string; perk: Perk; change: Partial<Style>; isChosen: boolean };

const THUMBNAIL = { width: 104, height: 168 };

type Props = { kind: StyleKind; receipt: Receipt; onClose: () => void };

/** Every template, or every material, on the user's own receipt. */
export function StylePicker({ kind, receipt, onClose }: Props) {
  const { t } = useTranslation("receipts");
  const { templates, materials } = useReceiptWording();
  const { templateId, materialId } = receipt.options;
  const choices: Choice[] =
    kind === "template"
      ? TEMPLATE_IDS.map((id) => ({
          name: templates[id],
          perk: `template:${id}`,
          change: { templateId: id },
          isChosen: id === templateId,
        }))
      : MATERIAL_IDS.map((id) => ({
          name: materials[id],
          perk: `material:${id}`,
          change: { materialId: id },
          isChosen: id === materialId,
        }));

  return (
    <Sheet title={t(kind)} onClose={onClose} previews>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label={t(kind)}
        data={choices}
        keyExtractor={({ perk }) => perk}
        initialNumToRender={4}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -16 }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
        renderItem={({ item }) => <Thumbnail receipt={receipt} choice={item} />}
      />
      {!useIsPro() && (
        <Label size="small" tone="muted" className="mt-3">
          {t("proPreview")}
        </Label>
      )}
    </Sheet>
  );
}

function Thumbnail({
  receipt: { subject, options },
  choice,
}: {
  receipt: Receipt;
  choice: Choice;
}) {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const { name, perk, change, isChosen } = choice;
  const isLocked = useIsLocked()(perk);
  const { templateId, materialId, units, weekStart, showSplits, wording } = {
    ...options,
    ...change,
  };
  const drawing = useMemo(
    () =>
      printReceipt(subject, {
        templateId,
        materialId,
        units,
        weekStart,
        showSplits,
        wording,
        freeMark: false,
      }),
    [subject, templateId, materialId, units, weekStart, showSplits, wording],
  );

  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      aria-label={isLocked ? t("proLabel", { label: name }) : name}
      onPress={() => changeSettings(change)}
      className="items-center gap-1.5 active:opacity-70"
    >
      <View
        className={`overflow-hidden rounded-card border-2 bg-desk px-2 pt-2 ${isChosen ? "border-accent" : "border-desk"}`}
      >
        <View style={THUMBNAIL}>
          <Paper drawing={drawing} width={THUMBNAIL.width} maxHeight={THUMBNAIL.height} />
        </View>
      </View>
      <View className="flex-row items-center gap-1">
        {isLocked && <Icon name="lock-closed" size={12} tone="muted" />}
        <Label size="small" tone={isChosen ? "accent" : "text"} className="font-semibold">
          {name}
        </Label>
      </View>
    </Pressable>
  );
}
