import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { alarmTableAtom, groupTableAtom, reconciledMomentAtom } from "../../../atoms/snapshotAtoms";
import { ScreenFrame } from "../../../components/ScreenFrame";
import { TitleBar } from "../../../components/TitleBar";
import { listWeekAhead } from "../../../core/alarms/weekAhead";
import { getToday } from "../../../core/time/Moment";
import type { ScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme/spacing";
import { WeekLine } from "../components/WeekLine";
import { listWeekItems } from "../weekItems";

export function WeekAheadScreen({ navigation }: ScreenProps<"WeekAhead">) {
  const { t } = useTranslation();
  const groups = useAtomValue(groupTableAtom);
  const alarms = useAtomValue(alarmTableAtom);
  const moment = useAtomValue(reconciledMomentAtom);
  const items = useMemo(
    () => listWeekItems(listWeekAhead({ groups, alarms }, moment)),
    [groups, alarms, moment],
  );

  return (
    <ScreenFrame>
      <TitleBar title={t("week.title")} onBack={() => navigation.goBack()} />
      <FlatList
        data={items}
        tabIndex={0}
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <WeekLine
            item={item}
            isToday={item.epochDay === getToday(moment)}
            isFirst={index === 0}
            isLast={index === items.length - 1}
          />
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.base, paddingBottom: spacing.base },
});
