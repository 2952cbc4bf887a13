import { useAtomValue } from "jotai";
import { type StyleProp, Text, type TextStyle } from "react-native";

import { is24HourAtom } from "../atoms/snapshotAtoms";
import { formatTimeParts } from "../core/time/format";
import type { TimeOfDay } from "../models/Alarm";
import { NUMERAL_MAX_FONT_SCALE, type TextVariant, typography } from "../theme/typography";

interface TimeTextProps {
  readonly time: TimeOfDay;
  readonly variant: TextVariant;
  /** Text before the time, such as a weekday. */
  readonly prefix?: string;
  readonly style: StyleProp<TextStyle>;
}

/** A time in the phone's format, with AM or PM at half size. */
export function TimeText({ time, variant, prefix, style }: TimeTextProps) {
  const { digits, period } = formatTimeParts(time, useAtomValue(is24HourAtom));
  const textStyle = typography[variant];
  return (
    <Text style={[textStyle, style]} maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}>
      {prefix === undefined ? digits : `${prefix} ${digits}`}
      {period !== null && <Text style={{ fontSize: textStyle.fontSize / 2 }}>{` ${period}`}</Text>}
    </Text>
  );
}
