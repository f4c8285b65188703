import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/src/components/icon-button";
import { Sheet } from "@/src/components/sheet";

import { Choice } from "./choice";
import { Footer, Hint } from "./footer";
import type { Arrangement } from "../domain/grid-rows";

type Props = { arrangement: Arrangement; onChange: (arrangement: Arrangement) => void };

const CHOICES = [
  ["order", "orders"],
  ["grouping", "groupings"],
  ["density", "densities"],
  ["scale", "scales"],
] as const;

export function GridFooter({ arrangement, onChange }: Props) {
  const { t } = useTranslation("wall");
  const [isOpen, setIsOpen] = useState(false);
  const summary = t(`grid.summary.${arrangement.scale}`, {
    order: t(`grid.orders.${arrangement.order}`),
  });
  return (
    <Footer note={<Hint text={summary} />}>
      <IconButton label={t("grid.title")} icon="options-outline" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t("grid.title")} onClose={() => setIsOpen(false)} previews>
          <View className="gap-3">
            {CHOICES.map(([field, names]) => (
              <Choice<string>
                key={field}
                label={t(`grid.${field}`)}
                names={t(`grid.${names}`, { returnObjects: true })}
                value={arrangement[field]}
                onChange={(value) => onChange({ ...arrangement, [field]: value })}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Footer>
  );
}
