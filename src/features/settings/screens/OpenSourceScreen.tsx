import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { ScreenFrame } from "../../../components/ScreenFrame";
import { ScrollContent } from "../../../components/ScrollContent";
import { SectionCard } from "../../../components/SectionCard";
import { TitleBar } from "../../../components/TitleBar";
import licenses from "../../../generated/licenses.json";
import type { ScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme/spacing";

export function OpenSourceScreen({ navigation }: ScreenProps<"OpenSource">) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <TitleBar title={t("settings.licenses")} onBack={() => navigation.goBack()} />
      <ScrollContent>
        <SectionCard title={t("settings.packages")}>
          {licenses.packages.map(({ name, version, license, copyright }) => (
            <View key={name} accessible style={styles.block}>
              <AppText>{name}</AppText>
              <AppText variant="secondary" color="onSurfaceVariant">
                {[version, license, copyright].filter(Boolean).join(" · ")}
              </AppText>
            </View>
          ))}
        </SectionCard>
        {Object.entries(licenses.texts).map(([license, text]) => (
          <SectionCard key={license} title={license}>
            <AppText variant="secondary" color="onSurfaceVariant" style={styles.block}>
              {text}
            </AppText>
          </SectionCard>
        ))}
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: spacing.md, paddingHorizontal: spacing.base + spacing.xs },
});
