import iconFont from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { loadAsync } from "expo-font";

import outfitLight from "../android/app/src/main/assets/fonts/Outfit-Light.ttf";
import outfitMedium from "../android/app/src/main/assets/fonts/Outfit-Medium.ttf";
import outfitRegular from "../android/app/src/main/assets/fonts/Outfit-Regular.ttf";

/** Registers each font under its file name, as Android does. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    "Outfit-Light": outfitLight,
    "Outfit-Regular": outfitRegular,
    "Outfit-Medium": outfitMedium,
    MaterialDesignIcons: iconFont,
  });
}
