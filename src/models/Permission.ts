export const PERMISSION_KINDS = ["notifications", "exactAlarms", "fullScreen"] as const;
export type PermissionKind = (typeof PERMISSION_KINDS)[number];

/** A kind is absent if the phone's Android version does not have that permission. */
export type PermissionGrants = Readonly<Partial<Record<PermissionKind, boolean>>>;

export function listRequiredPermissions(grants: PermissionGrants): PermissionKind[] {
  return PERMISSION_KINDS.filter((kind) => grants[kind] !== undefined);
}

export function listMissingPermissions(grants: PermissionGrants): PermissionKind[] {
  return PERMISSION_KINDS.filter((kind) => grants[kind] === false);
}
