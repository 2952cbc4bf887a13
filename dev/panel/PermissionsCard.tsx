import { PERMISSION_KINDS, type PermissionKind } from "../../src/models/Permission";
import type { DeviceStatus } from "../device/PreviewDevice";
import { PanelCard } from "./PanelCard";
import { PanelSwitch } from "./PanelSwitch";
import type { RunAction } from "./useDeviceConnection";

interface PermissionsCardProps {
  readonly status: DeviceStatus;
  readonly onAction: RunAction;
}

const PERMISSION_LABELS: Record<PermissionKind, string> = {
  notifications: "Notifications",
  exactAlarms: "Exact alarms",
  fullScreen: "Show on lock screen",
};

export function PermissionsCard({ status, onAction }: PermissionsCardProps) {
  return (
    <PanelCard title="Permissions">
      {PERMISSION_KINDS.map((kind) => (
        <PanelSwitch
          key={kind}
          label={PERMISSION_LABELS[kind]}
          isOn={status.grants[kind] === true}
          onChange={(isGranted) => onAction((device) => device.setPermission(kind, isGranted))}
        />
      ))}
    </PanelCard>
  );
}
