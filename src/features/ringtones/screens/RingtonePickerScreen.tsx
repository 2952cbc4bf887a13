import { useFocusEffect } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useRuntime } from "../../../atoms/runtimeAtom";
import { previewRingtoneIdAtom } from "../../../atoms/snapshotAtoms";
import { AppButton } from "../../../components/AppButton";
import { Icon } from "../../../components/Icon";
import { RadioRow } from "../../../components/RadioRow";
import { ScreenFrame } from "../../../components/ScreenFrame";
import { ScrollContent } from "../../../components/ScrollContent";
import { SectionCard } from "../../../components/SectionCard";
import { TitleBar } from "../../../components/TitleBar";
import { showToast } from "../../../components/toast/showToast";
import { RINGTONE_CATEGORIES, RINGTONES } from "../../../models/Ringtone";
import type { ScreenProps } from "../../../navigation/routes";
import { useColors } from "../../../theme/themes";
import { SoundBars } from "../components/SoundBars";

export function RingtonePickerScreen({ navigation, route }: ScreenProps<"RingtonePicker">) {
  const { t } = useTranslation();
  const colors = useColors();
  const runtime = useRuntime();
  const playingId = useAtomValue(previewRingtoneIdAtom);
  const [selectedId, setSelectedId] = useState(route.params.ringtoneId);
  useFocusEffect(useCallback(() => runtime.stopPreview, [runtime]));

  function handlePress(ringtoneId: number): void {
    setSelectedId(ringtoneId);
    if (ringtoneId === playingId) return runtime.stopPreview();
    runtime.startPreview(ringtoneId, route.params.volume, () =>
      showToast(t("ringtones.playFailed")),
    );
  }

  function handleSelect(): void {
    navigation.popTo("AlarmEditor", { pickedRingtoneId: selectedId }, { merge: true });
  }

  return (
    <ScreenFrame
      footer={
        <AppButton
          kind="filled"
          label={t("ringtones.select")}
          onPress={handleSelect}
          style={styles.select}
        />
      }
    >
      <TitleBar title={t("ringtones.title")} onBack={() => navigation.goBack()} />
      <ScrollContent>
        {RINGTONE_CATEGORIES.map((category) => (
          <SectionCard key={category} title={t(`ringtones.categories.${category}`)}>
            {RINGTONES.filter((ringtone) => ringtone.category === category).map(
              ({ id, titleKey }) => (
                <RadioRow
                  key={id}
                  label={t(`ringtones.titles.${titleKey}`)}
                  accessibilityHint={t(
                    id === playingId ? "ringtones.stopHint" : "ringtones.playHint",
                  )}
                  isSelected={id === selectedId}
                  onPress={() => handlePress(id)}
                >
                  {id === playingId && <SoundBars />}
                  <Icon
                    name={id === playingId ? "stop" : "play-outline"}
                    color={id === selectedId ? colors.onPrimaryContainer : colors.onSurfaceVariant}
                  />
                </RadioRow>
              ),
            )}
          </SectionCard>
        ))}
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  select: { flexGrow: 1 },
});
