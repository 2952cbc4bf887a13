import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { IconAction } from "../../../components/IconAction";
import { ModalLayer } from "../../../components/ModalLayer";
import { Touchable } from "../../../components/Touchable";
import type { AppNavigation } from "../../../navigation/routes";
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radius, spacing } from "../../../theme/spacing";
import { createThemedStyles, useColors } from "../../../theme/themes";

const MENU_ITEMS = [
  { route: "WeekAhead", icon: "calendar-week-outline", titleKey: "week.title" },
  { route: "Settings", icon: "cog-outline", titleKey: "settings.title" },
] as const;

/** Paper's Menu is not used: it stays closed if it is opened within 220 ms of mounting. */
export function OverflowMenu() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation<AppNavigation>();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(route: (typeof MENU_ITEMS)[number]["route"]): void {
    setIsOpen(false);
    navigation.navigate(route);
  }

  return (
    <>
      <IconAction
        icon="dots-vertical"
        accessibilityLabel={t("home.menu")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalLayer
          accessibilityLabel={t("home.menu")}
          backdropOpacity={0.25}
          onDismiss={() => setIsOpen(false)}
          style={styles.layer}
        >
          <View style={styles.column}>
            <View role="menu" style={styles.menu}>
              {MENU_ITEMS.map(({ route, icon, titleKey }) => (
                <Touchable
                  key={route}
                  role="menuitem"
                  aria-label={t(titleKey)}
                  onPress={() => handleSelect(route)}
                  style={styles.item}
                >
                  <Icon name={icon} color={colors.onSurfaceVariant} />
                  <AppText>{t(titleKey)}</AppText>
                </Touchable>
              ))}
            </View>
          </View>
        </ModalLayer>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { justifyContent: "flex-start", alignItems: "center" },
  column: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignItems: "flex-end",
    pointerEvents: "box-none",
  },
  menu: {
    minWidth: 196,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.dialog,
    boxShadow: "0 4px 20px #0B0E2A47",
  },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.base,
  },
}));
