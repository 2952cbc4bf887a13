import type { Permissions } from "../../src/core/platform/services";
import type { PermissionKind } from "../../src/models/Permission";
import type { PhoneState } from "./PhoneState";

interface PermissionCall {
  readonly method: "request" | "openSettings";
  readonly kind: PermissionKind;
}

export interface FakePermissions extends Permissions {
  readonly calls: PermissionCall[];
  setGranted(kind: PermissionKind, isGranted: boolean): void;
}

/** The simulated user grants every permission that the app asks for. */
export function createFakePermissions(
  state: PhoneState,
  onChange: (kind: PermissionKind, isGranted: boolean) => void,
): FakePermissions {
  const calls: PermissionCall[] = [];

  function setGranted(kind: PermissionKind, isGranted: boolean): void {
    if (state.grants[kind] === isGranted) return;
    state.grants = { ...state.grants, [kind]: isGranted };
    onChange(kind, isGranted);
  }

  return {
    calls,
    setGranted,
    getGrants: async () => ({ ...state.grants }),
    async request(kind) {
      calls.push({ method: "request", kind });
      setGranted(kind, true);
    },
    async openSettings(kind) {
      calls.push({ method: "openSettings", kind });
      setGranted(kind, true);
    },
  };
}
