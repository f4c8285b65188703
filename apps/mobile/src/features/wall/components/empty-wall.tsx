import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { BlankSlate } from "@/src/components/blank-slate";
import { Button } from "@/src/components/button";
import { ScreenBody } from "@/src/components/screen";
import { useTheme } from "@/src/components/theme/theme-scope";

const LOOP = "M52 148 44 112l22-6-6-34 30-8 6-22q22-10 34 6l-4 26 20 14-8 30-26 2-4 24-28-6-6 16z";

export function EmptyWall() {
  const { t } = useTranslation("wall");
  const navigation = useNavigation();
  const { border, muted, page } = useTheme().colours;
  const outline = (
    <Svg
      width={188}
      height={196}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <Rect x={1} y={1} width={186} height={194} rx={2} stroke={border} strokeWidth={2} />
      <Path d={LOOP} stroke={muted} strokeWidth={2} strokeDasharray="0.1 6" />
      <Circle cx={52} cy={148} r={5} fill={page} stroke={muted} strokeWidth={2} />
    </Svg>
  );
  return (
    <ScreenBody>
      <BlankSlate picture={outline} title={t("empty.title")} message={t("empty.message")}>
        <Button label={t("empty.record")} onPress={() => navigation.navigate("Recorder")} />
        <Button
          look="secondary"
          label={t("empty.import")}
          onPress={() => navigation.navigate("Import")}
        />
      </BlankSlate>
    </ScreenBody>
  );
}
