import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { alarmTableAtom, sortedGroupsAtom } from "../../../atoms/snapshotAtoms";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ListRow } from "../../../components/ListRow";
import { useSubmitCommand } from "../../../components/toast/useSubmitCommand";
import type { AppRuntime } from "../../../core/AppRuntime";
import { listGroupAlarms } from "../../../models/AppData";
import type { ScreenProps } from "../../../navigation/routes";
import { BottomSheet } from "../components/BottomSheet";

export function GroupOptionsScreen({ navigation, route }: ScreenProps<"GroupOptions">) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const submitCommand = useSubmitCommand();
  const groups = useAtomValue(sortedGroupsAtom);
  const alarmCount = listGroupAlarms({ alarms: useAtomValue(alarmTableAtom) }, groupId).length;
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const groupIndex = groups.findIndex(({ id }) => id === groupId);
  const group = groups[groupIndex];
  if (!group) return null;

  function closeAndRun(command: (runtime: AppRuntime) => Promise<void>): void {
    submitCommand((runtime) => {
      navigation.popTo("Home");
      return command(runtime);
    });
  }

  if (isConfirmingDelete) {
    return (
      <ConfirmDialog
        title={t("groups.delete.title", { count: alarmCount })}
        message={t(alarmCount > 0 ? "groups.delete.messageWithAlarms" : "groups.delete.message", {
          group: group.name,
        })}
        confirmLabel={t("common.delete")}
        onConfirm={() => closeAndRun((runtime) => runtime.deleteGroup(groupId))}
        onCancel={() => navigation.goBack()}
      />
    );
  }

  const isPaused = group.resumeDay !== null;
  const offKey = isPaused ? "changeDate" : "turnOnFrom";
  return (
    <BottomSheet title={group.name} onDismiss={() => navigation.goBack()}>
      <ListRow
        icon="alarm-plus"
        title={t("home.addAlarm")}
        onPress={() => navigation.replace("AlarmEditor", { groupId })}
      />
      <ListRow
        icon="calendar-clock-outline"
        title={t(`groups.options.${group.enabled ? "pause" : offKey}`)}
        onPress={() => navigation.replace("PauseGroup", { groupId })}
      />
      {isPaused && (
        <ListRow
          icon="calendar-remove-outline"
          title={t("groups.options.removeDate")}
          onPress={() => closeAndRun((runtime) => runtime.switchGroup(groupId, false))}
        />
      )}
      <ListRow
        icon="pencil-outline"
        title={t("groups.options.rename")}
        onPress={() => navigation.replace("GroupDialog", { groupId })}
      />
      {groupIndex > 0 && (
        <ListRow
          icon="arrow-up"
          title={t("groups.options.moveUp")}
          onPress={() => closeAndRun((runtime) => runtime.moveGroup(groupId, "up"))}
        />
      )}
      {groupIndex < groups.length - 1 && (
        <ListRow
          icon="arrow-down"
          title={t("groups.options.moveDown")}
          onPress={() => closeAndRun((runtime) => runtime.moveGroup(groupId, "down"))}
        />
      )}
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title={t("common.delete")}
        onPress={() => setIsConfirmingDelete(true)}
      />
    </BottomSheet>
  );
}
