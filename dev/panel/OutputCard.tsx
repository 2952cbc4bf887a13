import type { DeviceStatus, SoundStatus } from "../device/PreviewDevice";
import { PanelCard } from "./PanelCard";
import { PanelIcon, type PanelIconName } from "./PanelIcon";

interface OutputCardProps {
  readonly status: DeviceStatus;
}

interface Output {
  readonly icon: PanelIconName;
  readonly label: string;
  /** Null while the output is off. */
  readonly value: string | null;
}

function describeSound({ assetFile, gain, state }: SoundStatus): string {
  const name = assetFile.replace(/^ringtone_|\.ogg$/g, "").replaceAll("_", " ");
  return state === "playing" ? `${name}, ${Math.round(gain * 100)}%` : `${name}, ${state}`;
}

function describeNotifications({ notifications, missedRings }: DeviceStatus): string | null {
  const names = notifications.map(({ ring }) => (ring ? "alarm" : "fallback alarm"));
  const distinctNames = new Set([...names, ...missedRings.map(() => "missed alarm")]);
  return distinctNames.size === 0 ? null : [...distinctNames].join(", ");
}

export function OutputCard({ status }: OutputCardProps) {
  const outputs: Output[] = [
    { icon: "volume-high", label: "Sound", value: status.sound && describeSound(status.sound) },
    { icon: "vibrate", label: "Vibration", value: status.isVibrating ? "on" : null },
    { icon: "message-badge-outline", label: "Notification", value: describeNotifications(status) },
  ];

  return (
    <PanelCard title="Right now">
      {outputs.map(({ icon, label, value }) => (
        <div key={label} className="row output" role="group" aria-label={label}>
          <PanelIcon name={icon} />
          {label}
          <span className={value === null ? "badge" : "badge active"}>{value ?? "off"}</span>
        </div>
      ))}
    </PanelCard>
  );
}
