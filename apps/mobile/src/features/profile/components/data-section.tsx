import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Card } from "@/src/components/card";
import { Row } from "@/src/components/row";
import { useBackUp } from "@/src/features/file-import/hooks/use-back-up";

import { Section } from "./section";
import { useErase } from "../hooks/use-erase";

export function DataSection() {
  const { t } = useTranslation(["profile", "fileImport"]);
  const navigation = useNavigation();
  const { mutate: backUp, isPending: isBackingUp } = useBackUp();
  const { askToErase, isErasing } = useErase();
  return (
    <Section title={t("data")}>
      <Card className="py-1.5">
        <Row
          icon="document-attach-outline"
          title={t("fileImport:title")}
          onPress={() => navigation.navigate("Import")}
        />
        <Row
          icon="archive-outline"
          title={t("fileImport:backUp")}
          detail={t("fileImport:backUpHint")}
          busy={isBackingUp}
          onPress={backUp}
        />
        <Row
          icon="trash-outline"
          tone="error"
          title={t("erase.row")}
          busy={isErasing}
          onPress={askToErase}
        />
      </Card>
    </Section>
  );
}
