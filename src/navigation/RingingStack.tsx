import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { RingingScreen } from "../features/ringing/screens/RingingScreen";
import { useContainerProps } from "./useContainerProps";

const Stack = createNativeStackNavigator<{ Ringing: undefined }>();

/** Ringing has a stack of its own, so that no action of AppStack can pop or cover it. */
export function RingingStack() {
  return (
    <NavigationContainer {...useContainerProps()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Ringing" component={RingingScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
