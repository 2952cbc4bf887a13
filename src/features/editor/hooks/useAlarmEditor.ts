import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import isEqual from "fast-deep-equal";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useRuntime } from "../../../atoms/runtimeAtom";
import { useAlarmToasts } from "../../../components/toast/useAlarmToasts";
import { useSubmitCommand } from "../../../components/toast/useSubmitCommand";
import type { Alarm } from "../../../models/Alarm";
import type { AppRoutes, ScreenProps } from "../../../navigation/routes";
import { type AlarmDraft, createDraft, parseDraft } from "../alarmDraft";

interface AlarmEditor {
  /** The alarm as it was when the editor opened. Undefined for a new one. */
  readonly alarm: Alarm | undefined;
  readonly draft: AlarmDraft;
  updateDraft(changes: Partial<AlarmDraft>): void;
  /** Does nothing while a field shows an error. Asks for a group first if none exists. */
  saveDraft(): void;
  /** Leaves without the discard prompt. */
  closeEditor(): void;
  /** Present while the user is being asked whether to discard their changes. */
  readonly discardPrompt: { confirm(): void; cancel(): void } | null;
}

export function useAlarmEditor({ navigation, route }: ScreenProps<"AlarmEditor">): AlarmEditor {
  const { alarmId, groupId: originGroupId, pickedRingtoneId, createdGroup } = route.params;
  const runtime = useRuntime();
  const submitCommand = useSubmitCommand();
  const toasts = useAlarmToasts();
  const [alarm] = useState(() =>
    alarmId === undefined ? undefined : runtime.getSnapshot().alarms.get(alarmId),
  );
  const [initialDraft] = useState(() => createDraft(runtime.getSnapshot(), alarm, originGroupId));
  const [draft, setDraft] = useState(initialDraft);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isFinished = useRef(false);

  const hasChanges =
    draft.groupId !== initialDraft.groupId || !isEqual(parseDraft(draft), parseDraft(initialDraft));
  usePreventRemove(hasChanges, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function updateDraft(changes: Partial<AlarmDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function closeEditor(): void {
    isFinished.current = true;
    navigation.popTo("Home");
  }

  function saveToGroup(groupId: string | null): void {
    const fields = parseDraft(draft);
    if (!fields) return;
    if (groupId === null) return navigation.navigate("GroupDialog", { purpose: "saveAlarm" });
    submitCommand(async () => {
      const savedAlarm = await runtime.saveAlarm({ ...fields, id: alarmId ?? null, groupId });
      closeEditor();
      toasts.showScheduled(savedAlarm.id);
    });
  }

  const handleCreatedGroup = useEffectEvent(
    ({ groupId, purpose }: NonNullable<AppRoutes["AlarmEditor"]["createdGroup"]>) => {
      updateDraft({ groupId });
      if (purpose === "saveAlarm") saveToGroup(groupId);
    },
  );
  useEffect(() => {
    if (createdGroup) handleCreatedGroup(createdGroup);
  }, [createdGroup]);

  useEffect(() => {
    if (pickedRingtoneId !== undefined) updateDraft({ ringtoneId: pickedRingtoneId });
  }, [pickedRingtoneId]);

  return {
    alarm,
    draft,
    updateDraft,
    saveDraft: () => saveToGroup(draft.groupId),
    closeEditor,
    discardPrompt: blockedAction && {
      confirm() {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
      cancel: () => setBlockedAction(null),
    },
  };
}
