import { useTranslation } from "react-i18next";
import { StatusBar, StyleSheet, View } from "react-native";

import { SunriseLogo } from "../components/SunriseLogo";
import { skyColors } from "../theme/colors";

const LOGO_SIZE = 160;

/** Continues Android's splash screen until the ring queue is known. */
export function SplashScreen() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("common.appName")} style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <SunriseLogo size={LOGO_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: skyColors.splash,
  },
});
