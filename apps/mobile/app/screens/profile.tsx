import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/src/components/card";
import { Row } from "@/src/components/row";
import { Screen, ScreenBody } from "@/src/components/screen";
import { PermissionBanner } from "@/src/features/permissions/components/permission-banner";
import { PermissionChecklist } from "@/src/features/permissions/components/permission-checklist";
import { PolicySheet } from "@/src/features/privacy/components/policy-sheet";
import { useZones } from "@/src/features/privacy/hooks/use-zones";
import { PlanCard } from "@/src/features/pro/components/plan-card";
import { DataSection } from "@/src/features/profile/components/data-section";
import { LookSection } from "@/src/features/profile/components/look-section";
import { ReceiptsSection } from "@/src/features/profile/components/receipts-section";
import { Section } from "@/src/features/profile/components/section";

export function ProfileScreen() {
  const { t } = useTranslation(["profile", "common", "privacy", "widgets", "map"]);
  const { navigate } = useNavigation();
  const zones = useZones();
  const [isPolicyOpen, setPolicyOpen] = useState(false);
  return (
    <Screen title={t("common:tabs.Profile")} subtitle={t("subtitle")}>
      <ScreenBody>
        <PermissionBanner />
        <PlanCard />
        <Card className="py-1.5">
          <Row
            icon="eye-off-outline"
            title={t("privacy:title")}
            detail={t("privacy:count", { count: zones.length })}
            onPress={() => navigate("Zones")}
          />
          <Row
            icon="grid-outline"
            title={t("widgets:page.title")}
            onPress={() => navigate("Widgets")}
          />
          <Row icon="map-outline" title={t("map:title")} onPress={() => navigate("StreetMaps")} />
        </Card>
        <LookSection />
        <ReceiptsSection />
        <Section title={t("permissions")}>
          <PermissionChecklist />
        </Section>
        <DataSection />
        <Section title={t("about")}>
          <Card className="py-1.5">
            <Row
              icon="hand-left-outline"
              title={t("privacy:policy.title")}
              onPress={() => setPolicyOpen(true)}
            />
            <Row
              icon="document-text-outline"
              title={t("licences.title")}
              onPress={() => navigate("Licences")}
            />
          </Card>
        </Section>
      </ScreenBody>
      {isPolicyOpen && <PolicySheet onClose={() => setPolicyOpen(false)} />}
    </Screen>
  );
}
