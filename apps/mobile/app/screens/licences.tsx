import { MAP_CREDITS } from "@route-receipt/wall/basemap";
import { useSuspenseQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/src/components/card";
import { Label } from "@/src/components/label";
import { Row } from "@/src/components/row";
import { Screen, ScreenBody } from "@/src/components/screen";
import { TextSheet } from "@/src/components/text-sheet";
import { Section } from "@/src/features/profile/components/section";

const KINDS = ["maps", "fonts", "libraries"] as const;

async function loadNotices() {
  return (await import("@/src/features/profile/licences/notices.json")).default;
}

export function LicencesScreen() {
  const { t } = useTranslation("profile");
  const { data: notices } = useSuspenseQuery({ queryKey: ["licences"], queryFn: loadNotices });
  const [opened, setOpened] = useState<{ name: string; paragraphs: string[] } | null>(null);
  return (
    <Screen title={t("licences.title")} exit="back">
      <ScreenBody>
        {KINDS.map((kind) => (
          <Section key={kind} title={t(`licences.${kind}`)}>
            {kind === "maps" && (
              <Label size="small" tone="muted">
                {MAP_CREDITS}
              </Label>
            )}
            <Card className="py-1.5">
              {notices[kind].map((notice) => (
                <Row
                  key={notice.name}
                  title={notice.name}
                  detail={notice.licence}
                  onPress={() => setOpened(notice)}
                />
              ))}
            </Card>
          </Section>
        ))}
      </ScreenBody>
      {opened && (
        <TextSheet
          title={opened.name}
          paragraphs={opened.paragraphs}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
