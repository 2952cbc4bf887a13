import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { sortedGroupsAtom } from "../../../atoms/snapshotAtoms";
import { AppButton } from "../../../components/AppButton";
import { ListRow } from "../../../components/ListRow";
import { ModalDialog } from "../../../components/ModalDialog";
import { RadioRow } from "../../../components/RadioRow";
import type { Group } from "../../../models/Group";

interface GroupFieldProps {
  readonly groupId: string | null;
  readonly onChange: (groupId: string) => void;
  readonly onNewGroup: () => void;
}

export function GroupField({ groupId, onChange, onNewGroup }: GroupFieldProps) {
  const { t } = useTranslation();
  const groups = useAtomValue(sortedGroupsAtom);
  const [isOpen, setIsOpen] = useState(false);

  function getStatus({ enabled, resumeDay }: Group): string | undefined {
    if (enabled) return undefined;
    return t(resumeDay === null ? "editor.off" : "editor.paused");
  }

  function closeAndRun(action: () => void): void {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <ListRow
        icon="folder-outline"
        title={t("editor.group")}
        value={groups.find(({ id }) => id === groupId)?.name ?? t("editor.noGroup")}
        trailingIcon="menu-down"
        onPress={groups.length > 0 ? () => setIsOpen(true) : onNewGroup}
      />
      {isOpen && (
        <ModalDialog
          title={t("editor.group")}
          isFullBleed
          onDismiss={() => setIsOpen(false)}
          actions={
            <>
              <AppButton label={t("home.newGroup")} onPress={() => closeAndRun(onNewGroup)} />
              <AppButton label={t("common.cancel")} onPress={() => setIsOpen(false)} />
            </>
          }
        >
          <View role="radiogroup" aria-label={t("editor.group")}>
            {groups.map((group) => (
              <RadioRow
                key={group.id}
                label={group.name}
                detail={getStatus(group)}
                isSelected={group.id === groupId}
                onPress={() => closeAndRun(() => onChange(group.id))}
              />
            ))}
          </View>
        </ModalDialog>
      )}
    </>
  );
}
