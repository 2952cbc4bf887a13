import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../../../components/AppText";
import { Backdrop } from "../../../components/Backdrop";
import { IconAction } from "../../../components/IconAction";
import { MAX_CONTENT_WIDTH, radius, spacing } from "../../../theme/spacing";
import { createThemedStyles } from "../../../theme/themes";

interface BottomSheetProps {
  readonly title: string;
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

export function BottomSheet({ title, onDismiss, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.base }]}>
      <Backdrop onPress={onDismiss} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.titleLine}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <IconAction icon="close" accessibilityLabel={t("common.close")} onPress={onDismiss} />
        </View>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  sheet: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.dialog,
  },
  titleLine: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
  },
  title: { flex: 1 },
  content: { paddingBottom: spacing.md, paddingHorizontal: spacing.xs },
}));
