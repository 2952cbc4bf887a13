import { useAtomValue, useStore } from "jotai";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { appSettingsAtom, permissionGrantsAtom } from "../../../atoms/snapshotAtoms";
import { listMissingPermissions } from "../../../models/Permission";

/**
 * Returns true if the app must start with the prompt: on first launch, or with a permission
 * missing. Calls `openPrompt` when a permission goes missing later.
 */
export function usePermissionPrompt(openPrompt: () => void): boolean {
  const store = useStore();
  const grants = useAtomValue(permissionGrantsAtom);
  const previousGrants = useRef(grants);
  const [startsWithPrompt] = useState(
    () =>
      !store.get(appSettingsAtom).permissionsAcknowledged ||
      listMissingPermissions(grants).length > 0,
  );

  const handleRevoked = useEffectEvent(openPrompt);
  useEffect(() => {
    const isAnyRevoked = listMissingPermissions(grants).some(
      (kind) => previousGrants.current[kind],
    );
    previousGrants.current = grants;
    if (isAnyRevoked) handleRevoked();
  }, [grants]);

  return startsWithPrompt;
}
