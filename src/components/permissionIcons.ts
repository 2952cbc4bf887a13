import type { PermissionKind } from "../models/Permission";
import type { IconName } from "./Icon";

export const PERMISSION_ICONS: Record<PermissionKind, IconName> = {
  notifications: "bell-outline",
  exactAlarms: "alarm-check",
  fullScreen: "cellphone-lock",
};
