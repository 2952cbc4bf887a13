import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { DeleteAlarmDialog } from "../../../components/DeleteAlarmDialog";
import { FormButtons } from "../../../components/FormButtons";
import { IconAction } from "../../../components/IconAction";
import { ListRow } from "../../../components/ListRow";
import { ScreenFrame } from "../../../components/ScreenFrame";
import { ScrollContent } from "../../../components/ScrollContent";
import { SectionCard } from "../../../components/SectionCard";
import { TitleBar } from "../../../components/TitleBar";
import { ToggleSwitch } from "../../../components/ToggleSwitch";
import { getRingtone } from "../../../models/Ringtone";
import type { ScreenProps } from "../../../navigation/routes";
import { parseDraft } from "../alarmDraft";
import { DismissMethodCard } from "../components/DismissMethodCard";
import { GroupField } from "../components/GroupField";
import { LabelField } from "../components/LabelField";
import { TimeCard } from "../components/TimeCard";
import { VolumeField } from "../components/VolumeField";
import { useAlarmEditor } from "../hooks/useAlarmEditor";

export function AlarmEditorScreen(props: ScreenProps<"AlarmEditor">) {
  const { navigation } = props;
  const { t } = useTranslation();
  const { alarm, draft, updateDraft, saveDraft, closeEditor, discardPrompt } =
    useAlarmEditor(props);
  const { dismissMethod, ringtoneId, volume } = draft;
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  function handleSave(): void {
    // The fields that can show an error are at the top.
    if (!parseDraft(draft)) scrollRef.current?.scrollTo({ y: 0 });
    saveDraft();
  }

  function handleCancel(): void {
    navigation.goBack();
  }

  return (
    <ScreenFrame
      footer={
        <FormButtons
          confirmLabel={t("common.save")}
          onConfirm={handleSave}
          onCancel={handleCancel}
        />
      }
    >
      <TitleBar title={t(alarm ? "editor.editTitle" : "editor.newTitle")} onBack={handleCancel}>
        {alarm && (
          <IconAction
            icon="trash-can-outline"
            accessibilityLabel={t("editor.delete")}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </TitleBar>
      <ScrollContent ref={scrollRef}>
        <TimeCard alarm={alarm} draft={draft} onChange={updateDraft} />
        <SectionCard>
          <GroupField
            groupId={draft.groupId}
            onChange={(groupId) => updateDraft({ groupId })}
            onNewGroup={() => navigation.navigate("GroupDialog", { purpose: "select" })}
          />
          <LabelField label={draft.label} onChange={(label) => updateDraft({ label })} />
        </SectionCard>
        <DismissMethodCard
          selectedMethod={dismissMethod}
          onChange={(method) => updateDraft({ dismissMethod: method })}
          onTry={() => navigation.navigate("ChallengePractice", { dismissMethod })}
        />
        <SectionCard>
          <ListRow
            icon="music-note-outline"
            title={t("editor.ringtone")}
            value={t(`ringtones.titles.${getRingtone(ringtoneId).titleKey}`)}
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate("RingtonePicker", { ringtoneId, volume })}
          />
          <VolumeField volume={volume} onChange={(value) => updateDraft({ volume: value })} />
          <ListRow icon="vibrate" title={t("editor.vibration")}>
            <ToggleSwitch
              value={draft.vibrate}
              accessibilityLabel={t("editor.vibration")}
              onChange={(vibrate) => updateDraft({ vibrate })}
            />
          </ListRow>
        </SectionCard>
      </ScrollContent>

      {alarm && isConfirmingDelete && (
        <DeleteAlarmDialog
          alarm={alarm}
          onClose={() => setIsConfirmingDelete(false)}
          onDeleted={closeEditor}
        />
      )}
      {discardPrompt && (
        <ConfirmDialog
          title={t("editor.discard.title")}
          message={t("editor.discard.message")}
          confirmLabel={t("editor.discard.confirm")}
          cancelLabel={t("editor.discard.cancel")}
          onConfirm={discardPrompt.confirm}
          onCancel={discardPrompt.cancel}
        />
      )}
    </ScreenFrame>
  );
}
