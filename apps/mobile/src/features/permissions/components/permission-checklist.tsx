import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { Card } from "@/src/components/card";
import { Icon } from "@/src/components/icon";
import { Label } from "@/src/components/label";
import { Row } from "@/src/components/row";

import { GapRemedy } from "./gap-remedy";
import { type ChecklistItem, checklistOf, type Gap, type Standing } from "../domain/gaps";
import { useAccess } from "../hooks/use-access";
import { useGapWording } from "../hooks/use-gap-wording";

const ICONS = {
  healthRead: "heart-outline",
  healthWrite: "download-outline",
  location: "location-outline",
  notifications: "notifications-outline",
} as const;

function GapRow({ item, gap }: { item: ChecklistItem; gap: Gap }) {
  const { t } = useTranslation("permissions");
  const { message } = useGapWording(gap);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        icon={ICONS[item]}
        title={t(`items.${item}`)}
        detail={t(`gaps.${gap}.status`)}
        trailing={<Icon name={isOpen ? "chevron-up" : "chevron-down"} size={16} tone="muted" />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <View className="gap-2.5 pb-3">
          <Label size="small" tone="muted">
            {message}
          </Label>
          <GapRemedy gap={gap} />
        </View>
      )}
    </>
  );
}

function ChecklistRow({ item, standing }: { item: ChecklistItem; standing: Standing }) {
  const { t } = useTranslation("permissions");
  const row = { icon: ICONS[item], title: t(`items.${item}`) };
  if (standing === "unavailable")
    return <Row {...row} detail={t(`unavailable.${Platform.OS === "web" ? "web" : "phone"}`)} />;
  if (standing === "allowed")
    return (
      <Row {...row} detail={t("allowed")} trailing={<Icon name="checkmark-circle" tone="live" />} />
    );
  return <GapRow item={item} gap={standing} />;
}

/** Each permission and how it stands. One that falls short opens to show its steps. */
export function PermissionChecklist() {
  const access = useAccess();
  if (!access) return null;
  const rows = Object.entries(checklistOf(access)) as [ChecklistItem, Standing][];
  return (
    <Card className="py-1.5">
      {rows.map(([item, standing]) => (
        <ChecklistRow key={item} item={item} standing={standing} />
      ))}
    </Card>
  );
}
