import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Button } from "@/src/components/button";
import { Icon, type IconName } from "@/src/components/icon";
import { Label } from "@/src/components/label";
import { useShareGpx } from "@/src/features/file-import/hooks/use-share-gpx";
import { useIsLocked } from "@/src/features/pro/hooks/use-entitlement";
import { useChangeSettings } from "@/src/features/settings/hooks/use-settings";

import { ShareOptions } from "./share-options";
import { type StyleKind, StylePicker } from "./style-picker";
import { perksOf } from "../domain/receipt-order";
import type { Receipt } from "../hooks/use-receipt";
import { useShareReceipt } from "../hooks/use-share-receipt";

type Props = { receipt: Receipt; onPreview: () => void };

export function ReceiptToolbar({ receipt, onPreview }: Props) {
  const { t } = useTranslation(["receipts", "common"]);
  const [sheet, setSheet] = useState<StyleKind | "more" | null>(null);
  const { shareAs, isSharing } = useShareReceipt(receipt);
  const shareGpx = useShareGpx();
  const changeSettings = useChangeSettings();
  const { order, subject, options } = receipt;
  const needsPro = perksOf(order, options, "picture").some(useIsLocked());
  const routed = subject.kind === "workout" && subject.workout.hasRoute ? subject : null;
  const close = () => setSheet(null);

  return (
    <View className="border-t border-border bg-chrome">
      <View className="w-full max-w-column flex-row flex-wrap items-center self-center py-2 pl-2 pr-3">
        <Tool icon="reader-outline" label={t("template")} onPress={() => setSheet("template")} />
        <Tool icon="layers-outline" label={t("material")} onPress={() => setSheet("material")} />
        {routed && routed.splits.length > 0 && (
          <Tool
            icon={options.showSplits ? "checkbox-outline" : "square-outline"}
            label={t("splits")}
            on={options.showSplits}
            onPress={() => changeSettings({ showSplits: !options.showSplits })}
          />
        )}
        <Tool icon="ellipsis-horizontal" label={t("more.tool")} onPress={() => setSheet("more")} />
        <Button
          className="ml-1 grow"
          icon={needsPro ? "lock-closed-outline" : "share-outline"}
          label={t("common:share")}
          busy={isSharing || shareGpx.isPending}
          onPress={() => shareAs("picture")}
        />
      </View>
      {sheet === "more" ? (
        <ShareOptions
          onPreview={onPreview}
          onShare={shareAs}
          onShareGpx={routed ? () => shareGpx.mutate(routed.workout) : undefined}
          onClose={close}
        />
      ) : (
        sheet && <StylePicker kind={sheet} receipt={receipt} onClose={close} />
      )}
    </View>
  );
}

type ToolProps = { icon: IconName; label: string; on?: boolean; onPress: () => void };

function Tool({ icon, label, on, onPress }: ToolProps) {
  return (
    <Pressable
      role={on === undefined ? "button" : "switch"}
      aria-checked={on}
      aria-label={label}
      onPress={onPress}
      className="min-h-12 min-w-11 grow-[0.3] items-center justify-center gap-0.5 px-1 active:opacity-60"
    >
      <Icon name={icon} size={22} />
      <Label size="caption" tone="muted" confined>
        {label}
      </Label>
    </Pressable>
  );
}
