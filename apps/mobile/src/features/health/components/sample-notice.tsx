import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { store } from "@/db";
import { Button } from "@/src/components/button";
import { Icon } from "@/src/components/icon";
import { Label } from "@/src/components/label";
import { readHoldings } from "@/src/features/workouts/data/holdings";

import { addSample, removeSample } from "../sync";

/** Labels the sample history. In an empty development build on a phone, offers it. */
export function SampleNotice() {
  const { t } = useTranslation("health");
  const { data: holdings } = useQuery({
    queryKey: ["workouts", "holdings"],
    queryFn: () => readHoldings(store),
  });
  const removal = useMutation({ mutationFn: removeSample });

  if (holdings === "nothing" && __DEV__ && Platform.OS !== "web")
    return (
      <Button look="secondary" icon="flask-outline" label={t("sample.add")} onPress={addSample} />
    );
  if (holdings !== "sample") return null;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2.5 rounded-card border border-dashed border-border py-1 pl-3.5">
      <View className="grow basis-40 flex-row items-center gap-2.5">
        <Icon name="flask-outline" tone="muted" />
        <View className="shrink">
          <Label size="strong">{t("sample.title")}</Label>
          <Label size="small" tone="muted">
            {t("sample.message")}
          </Label>
        </View>
      </View>
      <Button
        look="quiet"
        label={t("sample.remove")}
        busy={removal.isPending}
        onPress={removal.mutate}
      />
    </View>
  );
}
