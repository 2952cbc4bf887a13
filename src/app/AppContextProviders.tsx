import type { ComponentProps, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { StatusBar, StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { Icon, type IconName } from "../components/Icon";
import { i18n } from "../core/i18n/i18n";
import { appThemes } from "../theme/themes";

export interface AppContextProvidersProps {
  /** Replaces the system's colour scheme. */
  readonly colorScheme?: "light" | "dark";
  readonly children: ReactNode;
}

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color, size }) => <Icon name={name as IconName} color={color} size={size} />,
};

export function AppContextProviders({ colorScheme, children }: AppContextProvidersProps) {
  const systemScheme = useColorScheme();
  const isDark = (colorScheme ?? systemScheme) === "dark";
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <PaperProvider
            theme={isDark ? appThemes.dark : appThemes.light}
            settings={PAPER_SETTINGS}
          >
            <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
            {children}
          </PaperProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
