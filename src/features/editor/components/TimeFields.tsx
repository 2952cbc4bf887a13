import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { IconAction } from "../../../components/IconAction";
import { DEFAULT_ALARM_FIELDS } from "../../../models/Alarm";
import { MIN_TOUCH_SIZE, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";
import { useWindowShape } from "../../../theme/useWindowShape";
import {
  parseHour,
  parseMinute,
  parseTypedTime,
  splitHourInput,
  toTypedTime,
  type TypedTime,
} from "../typedTime";
import { DialDialog } from "./DialDialog";
import { DigitsField } from "./DigitsField";
import { PeriodPicker } from "./PeriodPicker";

interface TimeFieldsProps {
  readonly typedTime: TypedTime;
  readonly onChange: (typedTime: TypedTime) => void;
}

export function TimeFields({ typedTime, onChange }: TimeFieldsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isNarrow } = useWindowShape();
  const minuteRef = useRef<TextInput>(null);
  const [isDialOpen, setIsDialOpen] = useState(false);
  const { period } = typedTime;
  const is24Hour = period === null;

  function handleHourInput(text: string): void {
    const { hourText, minuteText } = splitHourInput(text);
    const next = { ...typedTime, hourText, minuteText: minuteText || typedTime.minuteText };
    onChange(next);
    const isComplete = hourText.length === 2 || minuteText !== undefined;
    if (isComplete && parseHour(next) !== null) minuteRef.current?.focus();
  }

  function handleMinuteInput(text: string): void {
    // After "07" the focus has already moved here when the user types the ":" of "07:30".
    const minuteText = text.replace(/^[:.,h ]/, "");
    onChange({ ...typedTime, minuteText });
  }

  return (
    <View style={styles.row}>
      {is24Hour && !isNarrow && <View style={styles.balance} />}
      <DigitsField
        text={typedTime.hourText}
        accessibilityLabel={t("editor.hour")}
        isInvalid={parseHour(typedTime) === null}
        onChangeText={handleHourInput}
        onSubmit={() => minuteRef.current?.focus()}
      />
      <AppText aria-hidden variant="rowTime" allowFontScaling={false}>
        :
      </AppText>
      <DigitsField
        ref={minuteRef}
        text={typedTime.minuteText}
        accessibilityLabel={t("editor.minute")}
        isInvalid={parseMinute(typedTime) === null}
        onChangeText={handleMinuteInput}
      />
      {period !== null && (
        <PeriodPicker
          period={period}
          onChange={(value) => onChange({ ...typedTime, period: value })}
        />
      )}
      <IconAction
        icon="clock-outline"
        color={colors.primary}
        accessibilityLabel={t("editor.openDial")}
        onPress={() => setIsDialOpen(true)}
      />
      {isDialOpen && (
        <DialDialog
          initialTime={parseTypedTime(typedTime) ?? DEFAULT_ALARM_FIELDS}
          is24Hour={is24Hour}
          onConfirm={(time) => {
            setIsDialOpen(false);
            onChange(toTypedTime(time, is24Hour));
          }}
          onCancel={() => setIsDialOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + 2,
    paddingStart: spacing.xs,
  },
  // As wide as the clock button, which centres the digits.
  balance: { width: MIN_TOUCH_SIZE - spacing.xs },
});
