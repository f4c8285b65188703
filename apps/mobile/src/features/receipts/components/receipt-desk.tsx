import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Button } from "@/src/components/button";
import { Notice } from "@/src/components/notice";

import { Paper } from "./paper";
import { ReceiptToolbar } from "./receipt-toolbar";
import { PAPER_MARGIN, usePaperWidth } from "../hooks/use-paper-width";
import type { Receipt } from "../hooks/use-receipt";

type Props = {
  receipt: Receipt;
  asShared: boolean;
  onAsShared: (asShared: boolean) => void;
  /** Scrolls away with the paper, to leave it the whole screen. */
  header?: ReactNode;
  /** Notes about the receipt, laid above it. */
  children?: ReactNode;
};

/** A receipt lying on a desk, with the tools to restyle and share it. */
export function ReceiptDesk({ receipt, asShared, onAsShared, header, children }: Props) {
  const { t } = useTranslation("receipts");
  const width = usePaperWidth();
  return (
    <>
      <ScrollView tabIndex={0} className="flex-1 bg-desk">
        {header}
        <View className="gap-4 self-center" style={{ width, paddingVertical: PAPER_MARGIN }}>
          {asShared && (
            <Notice icon="eye-outline" title={t("asShared.title")} message={t("asShared.message")}>
              <Button
                look="secondary"
                label={t("asShared.leave")}
                onPress={() => onAsShared(false)}
              />
            </Notice>
          )}
          {children}
          <Paper drawing={receipt.drawing} width={width} readable />
        </View>
      </ScrollView>
      <ReceiptToolbar receipt={receipt} onPreview={() => onAsShared(true)} />
    </>
  );
}
