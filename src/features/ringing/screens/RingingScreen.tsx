import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtom";
import { ringQueueAtom } from "../../../atoms/snapshotAtoms";
import { Challenge } from "../components/Challenge";
import { RingingLayout } from "../components/RingingLayout";
import { WaitingBadge } from "../components/WaitingBadge";
import { useRingSession } from "../hooks/useRingSession";

export function RingingScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [ring, ...waitingRings] = useAtomValue(ringQueueAtom);
  const [session, setSession] = useRingSession(ring?.id ?? "");
  if (!ring) return null;

  return (
    <RingingLayout
      accessibilityLabel={t("ringing.title")}
      label={ring.label ?? t("ringing.defaultLabel")}
      detail={ring.groupName}
      alarmTime={ring}
      dismissMethod={ring.dismissMethod}
      badge={waitingRings.length > 0 && <WaitingBadge count={waitingRings.length} />}
    >
      <Challenge
        key={ring.id}
        dismissMethod={ring.dismissMethod}
        session={session}
        onSessionChange={setSession}
        onSolved={() => void runtime.dismissRing(ring.id)}
      />
    </RingingLayout>
  );
}
