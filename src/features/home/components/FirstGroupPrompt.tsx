import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { MessageView } from "../../../components/MessageView";
import { SwitchPill } from "../../../components/SwitchPill";
import { spacing } from "../../../theme/spacing";
import { createThemedStyles } from "../../../theme/themes";
import { useWindowShape } from "../../../theme/useWindowShape";
import { NEW_ALARM_BUTTON_SIZE } from "./NewAlarmButton";

interface FirstGroupPromptProps {
  readonly onNewGroup: () => void;
}

/** From back to front. */
const EXAMPLE_CARDS = [
  { nameKey: "travel", width: 170, isOn: false },
  { nameKey: "weekend", width: 200, isOn: false },
  { nameKey: "workdays", width: 230, isOn: true },
] as const;

export function FirstGroupPrompt({ onNewGroup }: FirstGroupPromptProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useWindowShape();

  const illustration = (
    <View aria-hidden style={styles.stack}>
      {EXAMPLE_CARDS.map(({ nameKey, width, isOn }) => (
        <View key={nameKey} style={[styles.card, { width }]}>
          <AppText
            variant="bodyStrong"
            color={isOn ? "onSurface" : "onSurfaceVariant"}
            allowFontScaling={false}
          >
            {t(`home.empty.examples.${nameKey}`)}
          </AppText>
          <SwitchPill isOn={isOn} />
        </View>
      ))}
    </View>
  );

  return (
    <View style={[styles.prompt, !isShort && styles.clearOfButton]}>
      <MessageView
        illustration={!isShort && illustration}
        title={t("home.empty.title")}
        message={t("home.empty.message")}
      >
        <AppButton kind="filled" icon="plus" label={t("home.newGroup")} onPress={onNewGroup} />
      </MessageView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: { flexGrow: 1, justifyContent: "center" },
  clearOfButton: { paddingBottom: NEW_ALARM_BUTTON_SIZE },
  stack: { alignItems: "center", paddingVertical: spacing.md },
  card: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: -spacing.md,
    padding: spacing.md + 2,
    paddingStart: spacing.base + 2,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: "0 2px 16px #15226E1A",
  },
}));
