import {
  type GridOptions,
  POSTER_SCALES,
  POSTER_SIZE,
  type WallRoute,
  type WallView,
} from "@route-receipt/wall";
import { printNumber } from "@route-receipt/workout";
import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Waiting } from "@/src/components/blank-slate";
import { Button } from "@/src/components/button";
import { Field } from "@/src/components/field";
import { Label } from "@/src/components/label";
import { Sheet } from "@/src/components/sheet";
import { explainFault } from "@/src/lib/faults";

import { Choice } from "./choice";
import { useLook } from "../hooks/use-look";
import { type PosterSize, usePoster } from "../hooks/use-poster";

type Props = {
  routes: readonly WallRoute[];
  view: WallView;
  grid: GridOptions;
  onClose: () => void;
};

const MAX_TITLE_LENGTH = 60;
/** What the rest of the sheet needs of the window, so that Share shows without scrolling. */
const CONTROLS_HEIGHT = 470;
const PREVIEW_HEIGHT = { min: 160, max: 340 };

export function PosterSheet({ routes, view, grid, onClose }: Props) {
  const { t } = useTranslation(["wall", "common"]);
  const look = useLook();
  const room = useWindowDimensions().height - CONTROLS_HEIGHT;
  const height = Math.max(PREVIEW_HEIGHT.min, Math.min(PREVIEW_HEIGHT.max, room));
  const [title, setTitle] = useState("");
  const [theme, setTheme] = useState(look.theme);
  const [size, setSize] = useState<PosterSize>("screen");
  const { preview, share, isSharing } = usePoster(routes, { ...look, theme, view, grid, title });
  const problem = preview.error
    ? explainFault(preview.error)
    : preview.data === null && t("poster.allHidden");

  return (
    <Sheet title={t("poster.title")} onClose={onClose}>
      <View className="gap-3">
        <View
          className="justify-center self-center border border-border bg-card"
          style={{ height, aspectRatio: POSTER_SIZE.width / POSTER_SIZE.height }}
        >
          {problem ? (
            <Label role="alert" tone="muted" className="p-4 text-center">
              {problem}
            </Label>
          ) : preview.data ? (
            <Image
              source={preview.data}
              accessibilityLabel={t("poster.preview")}
              cachePolicy="none"
              style={{ flex: 1 }}
            />
          ) : (
            <Waiting />
          )}
        </View>
        <Field
          inSheet
          label={t("poster.name")}
          value={title}
          onChangeText={setTitle}
          placeholder={preview.data?.defaultTitle}
          maxLength={MAX_TITLE_LENGTH}
        />
        <View className="flex-row gap-3">
          <View className="flex-1">
            <Choice
              label={t("poster.paper")}
              names={t("poster.papers", { returnObjects: true })}
              value={theme}
              onChange={setTheme}
            />
          </View>
          <View className="flex-1">
            <Choice
              label={t("poster.size")}
              names={t("poster.sizes", { returnObjects: true })}
              value={size}
              onChange={setSize}
            />
          </View>
        </View>
        <Label size="small" tone="muted" className="text-center">
          {t(`poster.sizeNotes.${size}`, {
            width: printNumber(POSTER_SIZE.width * POSTER_SCALES[size]),
            height: printNumber(POSTER_SIZE.height * POSTER_SCALES[size]),
          })}
        </Label>
        <Button
          icon="share-outline"
          label={t("common:share")}
          onPress={() => share(size)}
          busy={isSharing}
          disabled={preview.data === null}
        />
      </View>
    </Sheet>
  );
}
