import { MATERIAL_IDS, TEMPLATE_IDS } from "@route-receipt/receipt";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { Icon } from "@/src/components/icon";
import { Label } from "@/src/components/label";
import { Sheet } from "@/src/components/sheet";
import type { Perk } from "@/src/features/pro/domain/tiers";
import { useIsLocked, useIsPro } from "@/src/features/pro/hooks/use-entitlement";
import { useChangeSettings } from "@/src/features/settings/hooks/use-settings";

import { StyleThumbnail, THUMBNAIL } from "./style-thumbnail";
import { type Receipt, useReceiptWording } from "../hooks/use-receipt";

export type StyleKind = "template" | "material";

type Style = Pick<Receipt["options"], "templateId" | "materialId">;
type Choice = { name: string; perk: Perk; change: Partial<Style>; isChosen: boolean };

const CARD_WIDTH = THUMBNAIL.width + 20;
const GAP = 8;
const INSET = 16;
const OPENING_MS = 300;
const BETWEEN_PRINTS_MS = 50;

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

  const [openedAt] = useState(choices.findIndex(({ isChosen }) => isChosen));
  const strip = useRef<ScrollView>(null);
  const centreChosen = (stripWidth: number) =>
    strip.current?.scrollTo({
      x: Math.max(0, INSET + openedAt * (CARD_WIDTH + GAP) - (stripWidth - CARD_WIDTH) / 2),
      animated: false,
    });

  return (
    <Sheet title={t(kind)} onClose={onClose} previews>
      <ScrollView
        ref={strip}
        horizontal
        role="radiogroup"
        aria-label={t(kind)}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -INSET }}
        contentContainerStyle={{ gap: GAP, paddingHorizontal: INSET }}
        onLayout={({ nativeEvent }) => centreChosen(nativeEvent.layout.width)}
      >
        {choices.map((choice, order) => (
          <StyleCard key={choice.perk} choice={choice}>
            <StyleThumbnail
              subject={receipt.subject}
              options={{ ...receipt.options, ...choice.change }}
              delayMs={OPENING_MS + Math.abs(order - openedAt) * BETWEEN_PRINTS_MS}
            />
          </StyleCard>
        ))}
      </ScrollView>
      {!useIsPro() && (
        <Label size="small" tone="muted" className="mt-3">
          {t("proPreview")}
        </Label>
      )}
    </Sheet>
  );
}

function StyleCard({ choice, children }: { choice: Choice; children: ReactNode }) {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const { name, perk, change, isChosen } = choice;
  const isLocked = useIsLocked()(perk);
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      aria-label={isLocked ? t("proLabel", { label: name }) : name}
      onPress={() => changeSettings(change)}
      className="gap-1.5 active:opacity-70"
      style={{ width: CARD_WIDTH }}
    >
      <View
        className={`items-center overflow-hidden rounded-card border-2 bg-desk pt-2 ${isChosen ? "border-accent" : "border-desk"}`}
      >
        {children}
      </View>
      <View className="flex-row items-center justify-center gap-1">
        {isLocked && <Icon name="lock-closed" size={12} tone="muted" />}
        <Label
          size="small"
          tone={isChosen ? "accent" : "text"}
          confined
          className="shrink text-center font-semibold"
        >
          {name}
        </Label>
      </View>
    </Pressable>
  );
}
