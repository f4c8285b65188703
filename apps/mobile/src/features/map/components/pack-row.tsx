import { distanceFigure, printDistance, printNumber } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/src/components/card";
import { IconButton } from "@/src/components/icon-button";
import { Row } from "@/src/components/row";
import { useSettings } from "@/src/features/settings/hooks/use-settings";
import { ask } from "@/src/lib/ask";

import type { StreetPack } from "../data/street-packs";
import { titleOfPack } from "../domain/pack-names";
import { useRemoveStreetPack } from "../hooks/use-street-packs";

type Props = { pack: StreetPack; isShown: boolean; onShow: () => void };

export function PackRow({ pack: { name: fileName, sizeBytes, facts }, isShown, onShow }: Props) {
  const { t } = useTranslation(["map", "common"]);
  const { units } = useSettings();
  const removal = useRemoveStreetPack();
  const name = titleOfPack(fileName);

  const detail = facts
    ? t("details", {
        schema: t(`schemas.${facts.schema}`),
        width: distanceFigure(facts.widthM, units, 0).value,
        height: printDistance(facts.heightM, units, 0),
        megabytes: printNumber(sizeBytes / 1e6, 1),
      })
    : t("unreadable");

  async function confirmRemoval() {
    const answer = await ask({
      title: t("confirmRemove", { name }),
      message: t("removeHint"),
      answers: [
        { id: "cancel", label: t("common:cancel") },
        { id: "remove", label: t("remove"), destructive: true },
      ],
    });
    if (answer === "remove") removal.mutate(fileName);
  }

  return (
    <Card className="flex-row items-center">
      <View className="flex-1">
        <Row
          title={name}
          detail={detail}
          icon={!facts ? "alert-circle-outline" : isShown ? "map" : "map-outline"}
          tone={facts ? undefined : "error"}
          trailing={false}
          onPress={facts ? onShow : undefined}
        />
      </View>
      <IconButton
        label={t("removeNamed", { name })}
        icon="trash-outline"
        onPress={confirmRemoval}
      />
    </Card>
  );
}
