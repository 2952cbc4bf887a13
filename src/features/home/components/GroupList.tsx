import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { type ListRenderItemInfo, StyleSheet, View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";

import { AppButton } from "../../../components/AppButton";
import { ScrollContent } from "../../../components/ScrollContent";
import type { AppNavigation } from "../../../navigation/routes";
import { MOTION_DURATION_MS, spacing } from "../../../theme/spacing";
import { getItemKey, type HomeItem, homeItemsAtom } from "../homeItems";
import { useSettledItemKeys } from "../hooks/useSettledItemKeys";
import { CardSegment } from "./CardSegment";
import { FirstGroupPrompt } from "./FirstGroupPrompt";
import { NEW_ALARM_BUTTON_SIZE } from "./NewAlarmButton";
import { SwipeHint } from "./SwipeHint";
import { WarningBanner } from "./WarningBanner";

const ITEM_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

/** One flat virtualized list, whose items are drawn as the segments of cards. */
export function GroupList() {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const items = useAtomValue(homeItemsAtom);
  const settledKeys = useSettledItemKeys(items);

  function renderItem({ item }: ListRenderItemInfo<HomeItem>) {
    return <CardSegment {...item} isEntering={settledKeys?.has(getItemKey(item)) === false} />;
  }

  function handleNewGroup(): void {
    navigation.navigate("GroupDialog", {});
  }

  if (items.length === 0) {
    return (
      <ScrollContent isCentered>
        <WarningBanner />
        <FirstGroupPrompt onNewGroup={handleNewGroup} />
      </ScrollContent>
    );
  }
  return (
    <Animated.FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      itemLayoutAnimation={settledKeys ? ITEM_TRANSITION : undefined}
      skipEnteringExitingAnimations
      initialNumToRender={8}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={WarningBanner}
      ListFooterComponentStyle={styles.belowCards}
      ListFooterComponent={
        <>
          <SwipeHint />
          <View style={styles.footer}>
            <AppButton
              icon="folder-plus-outline"
              label={t("home.newGroup")}
              onPress={handleNewGroup}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.base },
  // The footer moves at once, so cards that are still sliding pass over it.
  belowCards: { zIndex: -1 },
  // As tall as the floating button and its margins, so that the last switch scrolls clear of it.
  footer: {
    minHeight: NEW_ALARM_BUTTON_SIZE + 2 * spacing.base,
    alignItems: "flex-start",
    paddingTop: spacing.sm,
  },
});
