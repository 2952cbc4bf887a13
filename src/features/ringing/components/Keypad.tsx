import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { skyColors } from "../../../theme/colors";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../../theme/spacing";
import { NUMERAL_MAX_FONT_SCALE, typography } from "../../../theme/typography";
import { useWindowShape } from "../../../theme/useWindowShape";

interface KeypadProps {
  readonly canSubmit: boolean;
  readonly onDigit: (digit: string) => void;
  readonly onBackspace: () => void;
  readonly onSubmit: () => void;
}

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

export function Keypad({ canSubmit, onDigit, onBackspace, onSubmit }: KeypadProps) {
  const { t } = useTranslation();
  const { isShort } = useWindowShape();
  const keyStyle = [styles.key, !isShort && styles.tallKey];

  function renderDigit(digit: string) {
    return (
      <Touchable
        key={digit}
        role="button"
        aria-label={digit}
        onPress={() => onDigit(digit)}
        style={keyStyle}
        pressedStyle={styles.pressedKey}
      >
        <Text style={styles.digit} maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  const backspace = (
    <Touchable
      role="button"
      aria-label={t("ringing.math.backspace")}
      onPress={onBackspace}
      style={keyStyle}
      pressedStyle={styles.pressedKey}
    >
      <Icon name="backspace-outline" size={26} color={skyColors.text} />
    </Touchable>
  );
  const submit = (
    <Touchable
      role="button"
      aria-label={t("ringing.math.submit")}
      disabled={!canSubmit}
      onPress={onSubmit}
      style={[keyStyle, !isShort && styles.wideKey, canSubmit && styles.enabledSubmit]}
      pressedStyle={styles.pressedSubmit}
    >
      <Text
        style={[styles.submitText, canSubmit && styles.enabledSubmitText]}
        maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}
      >
        {t("ringing.math.submit")}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join()} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      {/* A short window has no room for a fifth row. */}
      <View style={styles.row}>
        {isShort ? backspace : <View style={styles.gap} />}
        {renderDigit("0")}
        {isShort ? submit : backspace}
      </View>
      {!isShort && <View style={styles.row}>{submit}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  gap: { flex: 1 },
  key: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile + spacing.xs,
    backgroundColor: skyColors.panel,
  },
  tallKey: { minHeight: 60 },
  wideKey: { marginTop: spacing.sm, borderRadius: radius.full },
  pressedKey: { backgroundColor: skyColors.panelPressed },
  digit: { ...typography.smallTime, fontSize: 28, lineHeight: 36, color: skyColors.text },
  enabledSubmit: { backgroundColor: skyColors.sun },
  pressedSubmit: { opacity: 0.85 },
  submitText: { ...typography.bodyStrong, fontSize: 18, color: skyColors.secondaryText },
  enabledSubmitText: { color: skyColors.onSun },
});
