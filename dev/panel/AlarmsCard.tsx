import type { DeviceStatus } from "../device/PreviewDevice";
import { formatInstant } from "./formatInstant";
import { PanelCard } from "./PanelCard";
import { PanelIcon } from "./PanelIcon";
import type { RunAction } from "./useDeviceConnection";

interface AlarmsCardProps {
  readonly status: DeviceStatus;
  readonly onAction: RunAction;
}

function describeNextTrigger(status: DeviceStatus): string {
  const [trigger] = status.triggers;
  if (!trigger) return "There is no alarm to ring. Set one, or load the sample data.";
  const { date, time } = formatInstant(trigger.ring.occurrenceMs, status);
  return `Moves the clock to ${date}, ${time}.`;
}

export function AlarmsCard({ status, onAction }: AlarmsCardProps) {
  return (
    <PanelCard title="Alarms">
      <button
        className="accent"
        disabled={status.triggers.length === 0}
        onClick={() => onAction((device) => device.ringNextAlarm())}
      >
        <PanelIcon name="bell-ring-outline" />
        Ring next alarm now
      </button>
      <p className="hint">{describeNextTrigger(status)}</p>
      <button onClick={() => onAction((device) => device.loadSampleData())}>
        <PanelIcon name="playlist-plus" />
        Load sample data
      </button>
    </PanelCard>
  );
}
