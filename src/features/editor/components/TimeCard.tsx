import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldError } from "../../../components/FieldError";
import { SectionCard } from "../../../components/SectionCard";
import type { Alarm } from "../../../models/Alarm";
import { spacing } from "../../../theme/spacing";
import type { AlarmDraft } from "../alarmDraft";
import { parseHour, parseTypedTime } from "../typedTime";
import { NextRingLine } from "./NextRingLine";
import { RepeatDayPicker } from "./RepeatDayPicker";
import { TimeFields } from "./TimeFields";

interface TimeCardProps {
  readonly alarm: Alarm | undefined;
  readonly draft: AlarmDraft;
  readonly onChange: (changes: Partial<AlarmDraft>) => void;
}

export function TimeCard({ alarm, draft, onChange }: TimeCardProps) {
  const { t } = useTranslation();
  const { typedTime, repeatDays, groupId } = draft;
  const time = parseTypedTime(typedTime);
  const hourErrorKey = typedTime.period === null ? "hour24" : "hour12";
  const errorKey = parseHour(typedTime) === null ? hourErrorKey : "minute";

  return (
    <SectionCard>
      <View style={styles.content}>
        <TimeFields typedTime={typedTime} onChange={(value) => onChange({ typedTime: value })} />
        {time ? (
          <NextRingLine alarm={alarm} schedule={{ ...time, repeatDays }} groupId={groupId} />
        ) : (
          <FieldError message={t(`editor.errors.${errorKey}`)} />
        )}
        <RepeatDayPicker
          repeatDays={repeatDays}
          onChange={(value) => onChange({ repeatDays: value })}
        />
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.base,
    paddingHorizontal: spacing.sm,
  },
});
