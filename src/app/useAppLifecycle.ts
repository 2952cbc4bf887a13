import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useRuntime } from "../atoms/runtimeAtom";
import { isSchedulingFailingAtom } from "../atoms/snapshotAtoms";
import { isAppInForegroundAtom } from "../atoms/uiAtoms";
import { showToast } from "../components/toast/showToast";
import { i18n } from "../core/i18n/i18n";

/** Reconciles at start and on each resume, and reports when reconciliation starts to fail. */
export function useAppLifecycle(): void {
  const runtime = useRuntime();
  const setIsInForeground = useSetAtom(isAppInForegroundAtom);
  const isSchedulingFailing = useAtomValue(isSchedulingFailingAtom);

  useEffect(() => {
    function handleChange(isInForeground: boolean): void {
      setIsInForeground(isInForeground);
      if (isInForeground) void runtime.reconcile();
      else runtime.stopPreview();
    }
    handleChange(true);
    const subscription = AppState.addEventListener("change", (state) =>
      handleChange(state === "active"),
    );
    return () => subscription.remove();
  }, [runtime, setIsInForeground]);

  useEffect(() => {
    if (isSchedulingFailing) showToast(i18n.t("errors.schedulingFailed"));
  }, [isSchedulingFailing]);
}
