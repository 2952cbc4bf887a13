import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TimePicker } from "react-native-paper-dates";

import { AppButton } from "../../../components/AppButton";
import { ModalDialog } from "../../../components/ModalDialog";
import { PickerTheme } from "../../../components/PickerTheme";
import type { TimeOfDay } from "../../../models/Alarm";
import { useWindowShape } from "../../../theme/useWindowShape";

interface DialDialogProps {
  readonly initialTime: TimeOfDay;
  readonly is24Hour: boolean;
  readonly onConfirm: (time: TimeOfDay) => void;
  readonly onCancel: () => void;
}

export function DialDialog({ initialTime, is24Hour, onConfirm, onCancel }: DialDialogProps) {
  const { t } = useTranslation();
  const { isLandscape } = useWindowShape();
  const [time, setTime] = useState(initialTime);
  const [focusedPart, setFocusedPart] = useState<"hours" | "minutes">("hours");

  return (
    <ModalDialog
      title={t("editor.dialTitle")}
      isFullBleed
      isWide={isLandscape}
      onDismiss={onCancel}
      actions={
        <>
          <AppButton label={t("common.cancel")} onPress={onCancel} />
          <AppButton
            kind="filled"
            label={t("editor.dialConfirm")}
            onPress={() => onConfirm(time)}
          />
        </>
      }
    >
      <View style={styles.picker}>
        <PickerTheme>
          <TimePicker
            inputType="picker"
            use24HourClock={is24Hour}
            hours={time.hour}
            minutes={time.minute}
            focused={focusedPart}
            onFocusInput={setFocusedPart}
            onChange={({ hours, minutes, focused }) => {
              // The library's hour field accepts 24.
              setTime({ hour: hours % 24, minute: minutes });
              if (focused) setFocusedPart(focused);
            }}
          />
        </PickerTheme>
      </View>
    </ModalDialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: "center" },
});
