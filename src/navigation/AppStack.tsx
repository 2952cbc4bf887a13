import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";

import { ToastHost } from "../components/toast/ToastHost";
import { AlarmEditorScreen } from "../features/editor/screens/AlarmEditorScreen";
import { GroupDialogScreen } from "../features/groups/screens/GroupDialogScreen";
import { GroupOptionsScreen } from "../features/groups/screens/GroupOptionsScreen";
import { PauseGroupScreen } from "../features/groups/screens/PauseGroupScreen";
import { HomeScreen } from "../features/home/screens/HomeScreen";
import { usePermissionPrompt } from "../features/permissions/hooks/usePermissionPrompt";
import { PermissionPromptScreen } from "../features/permissions/screens/PermissionPromptScreen";
import { ChallengePracticeScreen } from "../features/ringing/screens/ChallengePracticeScreen";
import { RingtonePickerScreen } from "../features/ringtones/screens/RingtonePickerScreen";
import { OpenSourceScreen } from "../features/settings/screens/OpenSourceScreen";
import { PreferencesScreen } from "../features/settings/screens/PreferencesScreen";
import { WeekAheadScreen } from "../features/week/screens/WeekAheadScreen";
import type { AppRoutes } from "./routes";
import { useContainerProps } from "./useContainerProps";

const Stack = createNativeStackNavigator<AppRoutes>();

const PROMPT_OVER_HOME = { index: 1, routes: [{ name: "Home" }, { name: "PermissionPrompt" }] };

const ROUTES_WITH_FOOTER: readonly (string | undefined)[] = [
  "AlarmEditor",
  "RingtonePicker",
  "PauseGroup",
] satisfies (keyof AppRoutes)[];

/** Every screen except Ringing. Mount it only after the data has loaded. */
export function AppStack() {
  const containerProps = useContainerProps();
  const navigationRef = useNavigationContainerRef<AppRoutes>();
  const [routeName, setRouteName] = useState<string>();
  const startsWithPrompt = usePermissionPrompt(() => navigationRef.navigate("PermissionPrompt"));

  return (
    <>
      <NavigationContainer
        {...containerProps}
        ref={navigationRef}
        initialState={startsWithPrompt ? PROMPT_OVER_HOME : undefined}
        onStateChange={(state) => setRouteName(state?.routes.at(-1)?.name)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="WeekAhead" component={WeekAheadScreen} />
          <Stack.Screen name="PauseGroup" component={PauseGroupScreen} />
          <Stack.Screen name="AlarmEditor" component={AlarmEditorScreen} />
          <Stack.Screen name="RingtonePicker" component={RingtonePickerScreen} />
          <Stack.Screen name="ChallengePractice" component={ChallengePracticeScreen} />
          <Stack.Screen name="Settings" component={PreferencesScreen} />
          <Stack.Screen name="OpenSource" component={OpenSourceScreen} />
          <Stack.Screen name="PermissionPrompt" component={PermissionPromptScreen} />
          <Stack.Group screenOptions={{ presentation: "transparentModal", animation: "fade" }}>
            <Stack.Screen name="GroupOptions" component={GroupOptionsScreen} />
            <Stack.Screen name="GroupDialog" component={GroupDialogScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost isAboveFooter={ROUTES_WITH_FOOTER.includes(routeName)} />
    </>
  );
}
