import { type Drawing, type Size, writeSvg } from "@route-receipt/wall";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

type Props = { drawing: Drawing; size: Size };

/** A small, still drawing, such as a key or a scale bar. It needs no Skia, and lets touches through. */
export function DrawingView({ drawing, size }: Props) {
  return (
    <View aria-hidden pointerEvents="none">
      <SvgXml xml={writeSvg(drawing, size)} />
    </View>
  );
}
