import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppButton } from "./AppButton";

interface FormButtonsProps {
  readonly confirmLabel: string;
  readonly isConfirmDisabled?: boolean;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

/** The two buttons of a ScreenFrame footer. */
export function FormButtons({
  confirmLabel,
  isConfirmDisabled,
  onConfirm,
  onCancel,
}: FormButtonsProps) {
  const { t } = useTranslation();
  return (
    <>
      <AppButton kind="tonal" label={t("common.cancel")} onPress={onCancel} style={styles.cancel} />
      <AppButton
        kind="filled"
        label={confirmLabel}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
        style={styles.confirm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cancel: { flexGrow: 1 },
  confirm: { flexGrow: 3 },
});
