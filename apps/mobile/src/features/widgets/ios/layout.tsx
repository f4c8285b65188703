import {
  AccessoryWidgetBackground,
  Circle,
  HStack,
  Image,
  Link,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  clipped,
  colorInvert,
  containerBackground,
  dynamicTypeSize,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  opacity,
  padding,
  resizable,
  strokeBorder,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";

import type { Stationery, WidgetProps } from "./entries";
import type { Family } from "../slips/families";
import type { Piece, Slip, StackPiece, StampState, TextPiece } from "../slips/piece";

/**
 * Draws any slip with SwiftUI. Babel turns this function into a string that the extension runs, so
 * it can reach nothing outside itself but @expo/ui, under the names imported above.
 */
export function SlipLayout(props: WidgetProps, environment: WidgetEnvironment): JSX.Element {
  "widget";
  const CLEAR = "#00000000";
  const json = props[environment.widgetFamily as Family];
  if (!json || !props.stationery) {
    // The system asks for a placeholder with no props.
    return (
      <VStack modifiers={[containerBackground(CLEAR, "widget")]}>
        <Text>Route Receipt</Text>
      </VStack>
    );
  }

  const slip: Slip = JSON.parse(json);
  const { measures, fonts, palettes }: Stationery = JSON.parse(props.stationery);
  const isTinted =
    slip.surface !== "paper" || (environment.widgetRenderingMode ?? "fullColor") !== "fullColor";
  const mode = isTinted ? "tinted" : (environment.colorScheme ?? "light");
  const palette = palettes[mode];
  const fillRoom = frame({ minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity });
  const cutToWidth = [frame({ minWidth: 0, maxWidth: Infinity, alignment: "leading" }), clipped()];

  function drawText({ text, size, tone, bold }: TextPiece): JSX.Element {
    return (
      <Text
        modifiers={[
          font({ family: bold ? fonts.bold : fonts.regular, size: size * measures.emShare }),
          foregroundStyle(palette[tone]),
          fixedSize(),
          frame({ height: size * measures.capShare }),
        ]}
      >
        {text}
      </Text>
    );
  }

  function ringOf(lineWidth: number, isDotted: boolean) {
    const dots = isDotted ? { lineCap: "round" as const, dash: [0.01, 2 * lineWidth] } : {};
    return [
      foregroundStyle(CLEAR),
      strokeBorder({ content: palette.ink, shape: "circle", style: { lineWidth, ...dots } }),
    ];
  }

  function drawStamp(state: StampState, size: number): JSX.Element {
    const looks = {
      done: [foregroundStyle(palette.ink)],
      due: ringOf(measures.stampWeight, true),
      missed: [
        foregroundStyle(palette.faint),
        padding({ all: (size * (1 - measures.missedShare)) / 2 }),
      ],
    };
    return <Circle modifiers={[...looks[state], frame({ width: size, height: size })]} />;
  }

  function drawStack({
    kind,
    pieces,
    gap = 0,
    align,
    inset,
    banded,
    link,
  }: StackPiece): JSX.Element {
    const children = pieces.map(draw);
    const modifiers = [
      ...(inset ? [padding({ all: inset })] : []),
      ...(banded ? [background(palette.band)] : []),
    ];
    const stack =
      kind === "row" ? (
        <HStack
          spacing={gap}
          alignment={align && (align === "start" ? "top" : "bottom")}
          modifiers={modifiers}
        >
          {children}
        </HStack>
      ) : (
        <VStack
          spacing={gap}
          alignment={align && (align === "start" ? "leading" : "trailing")}
          modifiers={modifiers}
        >
          {children}
        </VStack>
      );
    if (!link) return stack;
    return (
      <Link destination={link.url} modifiers={[accessibilityLabel(link.label)]}>
        {stack}
      </Link>
    );
  }

  function draw(piece: Piece & { uri?: string }): JSX.Element {
    switch (piece.kind) {
      case "text":
        return drawText(piece);
      case "stamp":
        return drawStamp(piece.state, piece.size);
      case "space":
        return <Spacer minLength={0} />;
      case "rule":
        // Shapes cannot be open lines here, so this is the top side of a dashed box.
        return (
          <Rectangle
            modifiers={[
              foregroundStyle(CLEAR),
              frame({ height: 4 * measures.ruleHeight }),
              strokeBorder({
                content: palette.faint,
                style: { lineWidth: measures.ruleHeight, dash: [measures.dash] },
              }),
              frame({ height: measures.ruleHeight, alignment: "top" }),
              clipped(),
            ]}
          />
        );
      case "picture":
        // A missing file draws nothing at all, so the stack is what keeps its place.
        return (
          <ZStack modifiers={[fillRoom]}>
            <Image
              uiImage={piece.uri}
              modifiers={[
                resizable(),
                aspectRatio({ contentMode: "fit" }),
                colorInvert(mode !== "light"),
              ]}
            />
          </ZStack>
        );
      default:
        return drawStack(piece);
    }
  }

  const { margin, foot, tearWidth, tearHeight, groundHeight } = measures;
  const onPaper = () => [
    <VStack
      key="paper"
      spacing={0}
      modifiers={[padding({ bottom: groundHeight }), opacity(palette.paperOpacity)]}
    >
      <Rectangle modifiers={[foregroundStyle(palette.paper)]} />
      <ZStack modifiers={[frame({ width: tearWidth, height: tearHeight }), ...cutToWidth]}>
        <Image uiImage={palette.tearUri} modifiers={[resizable()]} />
      </ZStack>
    </VStack>,
    <ZStack
      key="print"
      modifiers={[padding({ all: margin, bottom: foot + tearHeight + groundHeight })]}
    >
      {draw(slip.content)}
    </ZStack>,
  ];
  const onDisc = () => [
    <AccessoryWidgetBackground key="disc" />,
    <Circle key="ring" modifiers={ringOf(measures.ringWeight, slip.ring === "due")} />,
    draw(slip.content),
  ];

  const whole = [
    accessibilityElement(environment.widgetFamily === "systemMedium" ? "contain" : "ignore"),
    accessibilityLabel(slip.label),
    widgetURL(slip.url),
    containerBackground(palette.ground, "widget"),
  ];
  if (slip.surface === "line" && slip.content.kind === "text") {
    return (
      <HStack modifiers={whole}>
        <Text>{slip.content.text}</Text>
      </HStack>
    );
  }
  return (
    // Type of a fixed size: a custom font would otherwise grow past the paper's edge.
    <ZStack modifiers={[fillRoom, dynamicTypeSize("large"), ...whole]}>
      {slip.surface === "paper"
        ? onPaper()
        : slip.surface === "disc"
          ? onDisc()
          : draw(slip.content)}
    </ZStack>
  );
}
