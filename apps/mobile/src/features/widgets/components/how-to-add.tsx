import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/src/components/button";
import { Card } from "@/src/components/card";
import { Label } from "@/src/components/label";
import { NumberedSteps } from "@/src/components/numbered-steps";
import { showToast } from "@/src/lib/toast";

import { host } from "../host";
import type { WidgetName } from "../slips/families";

/** Only where the launcher can be asked to place a widget. */
export function PinButton({ name }: { name: WidgetName }) {
  const { t } = useTranslation("widgets");
  const offerToPin = host?.offerToPin;
  if (!offerToPin) return null;

  const pin = async () =>
    (await offerToPin(name).catch(() => false)) || showToast(t("page.cannotPin"));
  return <Button look="secondary" icon="add" label={t("page.pin")} onPress={pin} />;
}

export function HowToAdd() {
  const { t } = useTranslation("widgets");
  const places =
    Platform.OS === "android" ? (["android"] as const) : (["homeScreen", "lockScreen"] as const);
  return places.map((place) => (
    <Card key={place} className="gap-2">
      <Label role="heading" size="strong">
        {t(place === "android" ? "page.pin" : `page.${place}`)}
      </Label>
      <NumberedSteps steps={t(`page.steps.${place}`, { returnObjects: true })} />
    </Card>
  ));
}
