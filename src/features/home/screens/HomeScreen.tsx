import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { ScreenFrame } from "../../../components/ScreenFrame";
import { TitleBar } from "../../../components/TitleBar";
import { hideToast } from "../../../components/toast/showToast";
import type { ScreenProps } from "../../../navigation/routes";
import { GroupList } from "../components/GroupList";
import { NewAlarmButton } from "../components/NewAlarmButton";
import { NextAlarmHeader } from "../components/NextAlarmHeader";
import { OverflowMenu } from "../components/OverflowMenu";
import { SwipeDeleteDialog } from "../components/SwipeDeleteDialog";

export function HomeScreen({ navigation }: ScreenProps<"Home">) {
  const { t } = useTranslation();
  // An Undo must not outlive the list that it refers to.
  useEffect(() => navigation.addListener("blur", hideToast), [navigation]);

  return (
    <ScreenFrame>
      <TitleBar title={t("common.appName")}>
        <OverflowMenu />
      </TitleBar>
      <NextAlarmHeader onPress={() => navigation.navigate("WeekAhead")} />
      <GroupList />
      <NewAlarmButton onPress={() => navigation.navigate("AlarmEditor", {})} />
      <SwipeDeleteDialog />
    </ScreenFrame>
  );
}
