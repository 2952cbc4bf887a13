import { useState } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../atoms/runtimeAtom";
import { ErrorScreen } from "./ErrorScreen";

export function StorageErrorScreen({ cause }: { readonly cause: "unreadable" | "tooNew" }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [hasRetried, setHasRetried] = useState(false);
  return (
    <ErrorScreen
      icon={cause === "tooNew" ? "update" : "database-alert-outline"}
      title={t(`errors.${cause}.title`)}
      message={t(`errors.${cause}.message`)}
      actionLabel={t("common.retry")}
      actionError={hasRetried ? t("errors.unreadable.stillFailing") : undefined}
      onAction={() => void runtime.reconcile().then(() => setHasRetried(true))}
    />
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      icon="alert-circle-outline"
      title={t("errors.crash.title")}
      message={t("errors.crash.message")}
      actionLabel={t("common.retry")}
      onAction={() => resetErrorBoundary()}
    />
  );
}

/** A render error must not leave an alarm sounding with no way to stop it. */
export function RingingCrashScreen({ ringId }: { readonly ringId: string }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <ErrorScreen
      icon="alarm"
      title={t("errors.ringingCrash.title")}
      message={t("errors.ringingCrash.message")}
      actionLabel={t("errors.ringingCrash.dismiss")}
      onAction={() => void runtime.dismissRing(ringId)}
    />
  );
}
