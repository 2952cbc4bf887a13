import { useTranslation } from "react-i18next";

import { AppButton } from "./AppButton";
import { AppText } from "./AppText";
import { ModalDialog } from "./ModalDialog";

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

/** Asks before something is deleted or discarded. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  return (
    <ModalDialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <AppButton label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
          <AppButton kind="destructive" label={confirmLabel} onPress={onConfirm} />
        </>
      }
    >
      <AppText color="onSurfaceVariant">{message}</AppText>
    </ModalDialog>
  );
}
