import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { DISMISS_METHOD_ICONS } from "../../../components/dismissMethodIcons";
import { Icon } from "../../../components/Icon";
import { SectionCard } from "../../../components/SectionCard";
import { Touchable } from "../../../components/Touchable";
import { DISMISS_METHODS, type DismissMethod } from "../../../models/Alarm";
import { radius, spacing } from "../../../theme/spacing";
import { createThemedStyles, useColors } from "../../../theme/themes";

interface DismissMethodCardProps {
  readonly selectedMethod: DismissMethod;
  readonly onChange: (method: DismissMethod) => void;
  readonly onTry: () => void;
}

export function DismissMethodCard({ selectedMethod, onChange, onTry }: DismissMethodCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <SectionCard>
      <View>
        <View style={styles.titleLine}>
          <AppText style={styles.title}>{t("editor.dismissBy")}</AppText>
          <AppButton isCompact label={t("editor.tryIt")} onPress={onTry} />
        </View>
        <View role="radiogroup" aria-label={t("editor.dismissBy")} style={styles.tiles}>
          {DISMISS_METHODS.map((method) => {
            const isSelected = method === selectedMethod;
            const color = isSelected ? "onPrimaryContainer" : "onSurfaceVariant";
            return (
              <Touchable
                key={method}
                role="radio"
                aria-label={t(`alarm.methods.${method}`)}
                aria-checked={isSelected}
                onPress={() => onChange(method)}
                style={[styles.tile, isSelected && styles.selected]}
              >
                <Icon name={DISMISS_METHOD_ICONS[method]} color={colors[color]} />
                <AppText variant={isSelected ? "secondaryStrong" : "secondary"} color={color}>
                  {t(`alarm.methods.${method}`)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </SectionCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  titleLine: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: spacing.base + spacing.xs,
    paddingEnd: spacing.xs,
  },
  title: { flex: 1 },
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
  },
  tile: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: "center",
    gap: 2,
    padding: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
