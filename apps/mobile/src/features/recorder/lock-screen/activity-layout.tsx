import { Button, HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  buttonStyle,
  clipShape,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
} from "@expo/ui/swift-ui/modifiers";
import type { LiveActivityLayout } from "expo-widgets";

import type { Readout } from "./readout";

/** Runs in the widget extension, which sees nothing outside this function but @expo/ui. */
export function ActivityLayout(readout: Readout): LiveActivityLayout {
  "widget";
  const { type, title, isPaused, timerFromMs, clock, figures, words } = readout;
  // The Dynamic Island is always black, so these are the dark theme's colours.
  const colours = { ground: "#21222C", text: "#F8F8F2", muted: "#BFBFC9", live: "#34D399" };
  const symbols = {
    run: "figure.run",
    walk: "figure.walk",
    hike: "figure.hiking",
    ride: "figure.outdoor.cycle",
    elliptical: "figure.elliptical",
    strength: "dumbbell.fill",
    other: "figure.mixed.cardio",
  } as const;
  const weekMs = 7 * 86_400_000;
  const stateColour = isPaused ? colours.muted : colours.live;

  const set = (size: number, colour = colours.text) => [
    font({ size, weight: "semibold" }),
    foregroundStyle(colour),
    monospacedDigit(),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ];
  const timer = (size: number) =>
    isPaused ? (
      <Text modifiers={set(size, colours.muted)}>{clock}</Text>
    ) : (
      <Text
        timerInterval={{ lower: new Date(timerFromMs), upper: new Date(timerFromMs + weekMs) }}
        countsDown={false}
        modifiers={set(size)}
      />
    );
  const symbol = (
    <Image systemName={isPaused ? "pause.fill" : symbols[type]} size={16} color={stateColour} />
  );
  const heading = (
    <HStack spacing={6}>
      {symbol}
      <Text modifiers={set(15, stateColour)}>
        {isPaused ? `${title} · ${words.paused}` : title}
      </Text>
    </HStack>
  );
  const column = (label: string, value: React.JSX.Element) => (
    <VStack
      key={label}
      alignment="leading"
      spacing={0}
      modifiers={[frame({ maxWidth: 400, alignment: "leading" })]}
    >
      {value}
      <Text modifiers={set(12, colours.muted)}>{label}</Text>
    </VStack>
  );
  // The target says what was on the button, so a second tap cannot undo the first.
  const button = (
    <Button
      target={isPaused ? "resume" : "pause"}
      modifiers={[buttonStyle("plain"), accessibilityLabel(isPaused ? words.resume : words.pause)]}
    >
      <HStack
        modifiers={[
          frame({ width: 48, height: 48 }),
          background(colours.live),
          clipShape("circle"),
        ]}
      >
        <Image
          systemName={isPaused ? "play.fill" : "pause.fill"}
          size={20}
          color={colours.ground}
        />
      </HStack>
    </Button>
  );
  const row = (
    <HStack spacing={8}>
      {column(words.time, timer(figures.length > 0 ? 24 : 34))}
      {figures.map(({ label, text }) => column(label, <Text modifiers={set(24)}>{text}</Text>))}
      {button}
    </HStack>
  );
  const distance = figures.length > 0 && <Text modifiers={set(14)}>{figures[0].text}</Text>;

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={8}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(colours.ground)]}
      >
        {heading}
        {row}
      </VStack>
    ),
    bannerSmall: (
      <HStack modifiers={[padding({ all: 8 }), activityBackgroundTint(colours.ground)]}>
        <VStack alignment="leading" spacing={0}>
          {timer(22)}
          {distance}
        </VStack>
        <Spacer />
        {button}
      </HStack>
    ),
    compactLeading: (
      <HStack spacing={4}>
        {symbol}
        {distance}
      </HStack>
    ),
    // A ticking timer takes all the width that it is offered.
    compactTrailing: <HStack modifiers={[frame({ width: 52 })]}>{timer(14)}</HStack>,
    minimal: symbol,
    expandedLeading: <HStack modifiers={[padding({ leading: 8 })]}>{heading}</HStack>,
    expandedBottom: <HStack modifiers={[padding({ horizontal: 8 })]}>{row}</HStack>,
  };
}
