import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtom";
import { showToast } from "../../../components/toast/showToast";
import { createRingSession } from "../../../models/RingSession";
import type { ScreenProps } from "../../../navigation/routes";
import { Challenge } from "../components/Challenge";
import { RingingLayout } from "../components/RingingLayout";

/** The editor's "Try it": the real challenge with no sound and no effect. */
export function ChallengePracticeScreen({ navigation, route }: ScreenProps<"ChallengePractice">) {
  const { dismissMethod } = route.params;
  const { t } = useTranslation();
  const { random } = useRuntime();
  const [session, setSession] = useState(() => createRingSession(random.getFraction));

  // Unlike `goBack`, a second call cannot leave the editor too.
  function handleClose(): void {
    navigation.popTo("AlarmEditor", {}, { merge: true });
  }

  function handleSolved(): void {
    handleClose();
    showToast(t("ringing.practice.solved"));
  }

  return (
    <RingingLayout
      accessibilityLabel={t("ringing.practice.label")}
      label={t("ringing.practice.label")}
      detail={t("ringing.practice.detail")}
      dismissMethod={dismissMethod}
      onClose={handleClose}
    >
      <Challenge
        dismissMethod={dismissMethod}
        session={session}
        onSessionChange={setSession}
        onSolved={handleSolved}
      />
    </RingingLayout>
  );
}
