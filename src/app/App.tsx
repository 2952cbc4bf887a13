import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";

import { useRuntime } from "../atoms/runtimeAtom";
import { ringQueueAtom, storageStatusAtom } from "../atoms/snapshotAtoms";
import { AppStack } from "../navigation/AppStack";
import { RingingStack } from "../navigation/RingingStack";
import { CrashScreen, RingingCrashScreen, StorageErrorScreen } from "./fallbackScreens";
import { SplashScreen } from "./SplashScreen";
import { useAppLifecycle } from "./useAppLifecycle";

/** Shows Ringing, and nothing else, while the ring queue is not empty. */
export function App() {
  useAppLifecycle();
  const { logger } = useRuntime();
  const storageStatus = useAtomValue(storageStatusAtom);
  const [ring] = useAtomValue(ringQueueAtom);
  const isRinging = ring !== undefined;

  // A start for an alarm does not mount the other screens. Once mounted they stay, with any draft.
  const [isStackMounted, setIsStackMounted] = useState(false);
  if (!isStackMounted && storageStatus === "ready" && !isRinging) setIsStackMounted(true);

  // Outside the error boundary, so that Back is also ignored on the fallback for Ringing.
  useEffect(() => {
    if (!isRinging) return;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => subscription.remove();
  }, [isRinging]);

  function logRenderError(error: unknown): void {
    logger.logError("rendering failed", error);
  }

  return (
    <>
      {/* If Fabric flattened this view, hiding it would detach and recreate the native screens. */}
      <View
        collapsable={false}
        aria-hidden={isRinging}
        style={[styles.fill, isRinging && styles.hidden]}
      >
        <ErrorBoundary FallbackComponent={CrashScreen} onError={logRenderError}>
          {storageStatus === "unreadable" || storageStatus === "tooNew" ? (
            <StorageErrorScreen cause={storageStatus} />
          ) : isStackMounted ? (
            <AppStack />
          ) : (
            <SplashScreen />
          )}
        </ErrorBoundary>
      </View>
      {isRinging && (
        <View style={StyleSheet.absoluteFill}>
          <ErrorBoundary
            fallback={<RingingCrashScreen ringId={ring.id} />}
            resetKeys={[ring.id]}
            onError={logRenderError}
          >
            <RingingStack />
          </ErrorBoundary>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
});
