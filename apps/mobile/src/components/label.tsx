import { Text, type TextProps } from "react-native";

const SIZES = {
  display: "text-[44px] font-bold",
  title: "text-[22px] font-bold",
  heading: "text-[17px] font-semibold",
  strong: "text-[15px] font-semibold",
  body: "text-[15px]",
  small: "text-[13px]",
  caption: "text-[12px] font-medium",
} as const;

const TONES = {
  text: "text-text",
  muted: "text-muted",
  accent: "text-accent",
  "on-accent": "text-on-accent",
  live: "text-live",
  "on-live": "text-on-live",
  error: "text-error",
} as const;

export type Tone = keyof typeof TONES;

type Props = TextProps & {
  size?: keyof typeof SIZES;
  tone?: Tone;
  /** In a bar or a control of fixed width. Large text grows less there, as in the system's own bars. */
  confined?: boolean;
};

/** All text in the app's chrome. */
export function Label({
  size = "body",
  tone = "text",
  confined = false,
  className = "",
  ...text
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={confined ? 1.3 : 2}
      className={`${SIZES[size]} ${TONES[tone]} ${className}`}
      {...text}
    />
  );
}
