import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { is24HourAtom } from "../atoms/snapshotAtoms";
import { formatTimeOfDay } from "../core/time/format";
import type { Alarm } from "../models/Alarm";
import { ConfirmDialog } from "./ConfirmDialog";
import { useRunCommand } from "./toast/useRunCommand";

interface DeleteAlarmDialogProps {
  readonly alarm: Alarm;
  readonly onClose: () => void;
  readonly onDeleted?: () => void;
}

export function DeleteAlarmDialog({ alarm, onClose, onDeleted }: DeleteAlarmDialogProps) {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const time = formatTimeOfDay(alarm, useAtomValue(is24HourAtom));

  function handleConfirm(): void {
    onClose();
    void runCommand(async (runtime) => {
      await runtime.deleteAlarm(alarm.id);
      onDeleted?.();
    });
  }

  return (
    <ConfirmDialog
      title={t("alarm.delete.title")}
      message={
        alarm.label === null
          ? t("alarm.delete.message", { time })
          : t("alarm.delete.messageWithLabel", { time, label: alarm.label })
      }
      confirmLabel={t("common.delete")}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
