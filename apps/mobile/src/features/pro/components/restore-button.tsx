import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/src/components/button";

import { StoreReply } from "./store-reply";
import { useRestore } from "../hooks/use-store";

export function RestoreButton() {
  const { t } = useTranslation("pro");
  const { send, isBusy, end } = useRestore();
  return (
    <View className="gap-1">
      <Button look="quiet" label={t("restore")} busy={isBusy} onPress={send} />
      <StoreReply end={end} />
    </View>
  );
}
