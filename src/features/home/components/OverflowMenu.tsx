import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Menu } from "react-native-paper";

import { IconAction } from "../../../components/IconAction";
import type { AppNavigation } from "../../../navigation/routes";
import { radius } from "../../../theme/spacing";

export function OverflowMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(route: "WeekAhead" | "Settings"): void {
    setIsOpen(false);
    navigation.navigate(route);
  }

  return (
    <View>
      <IconAction
        icon="dots-vertical"
        accessibilityLabel={t("home.menu")}
        onPress={() => setIsOpen(true)}
      />
      {/* A closed Menu still moves the focus to its anchor when it mounts. */}
      {isOpen && (
        <Menu
          visible
          onDismiss={() => setIsOpen(false)}
          overlayAccessibilityLabel={t("common.close")}
          contentStyle={styles.menu}
          anchor={<View style={styles.anchor} />}
        >
          <View role="menu">
            <Menu.Item
              leadingIcon="calendar-week-outline"
              title={t("week.title")}
              onPress={() => handleSelect("WeekAhead")}
            />
            <Menu.Item
              leadingIcon="cog-outline"
              title={t("settings.title")}
              onPress={() => handleSelect("Settings")}
            />
          </View>
        </Menu>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Paper waits for an anchor with a size.
  anchor: { height: 1, marginTop: -1 },
  menu: { borderRadius: radius.tile },
});
