import type { DeviceStatus } from "../device/PreviewDevice";
import { formatInstant } from "./formatInstant";
import { PanelCard } from "./PanelCard";

interface TriggersCardProps {
  readonly status: DeviceStatus;
}

export function TriggersCard({ status }: TriggersCardProps) {
  const { triggers } = status;

  return (
    <PanelCard title={`Triggers (${triggers.length})`}>
      {triggers.some(({ isArmed }) => !isArmed) && (
        <p className="hint warning">Not armed until “Exact alarms” is allowed.</p>
      )}
      {triggers.length === 0 ? (
        <p className="hint">Nothing is scheduled.</p>
      ) : (
        <ol className="triggers" tabIndex={0} aria-label="Scheduled triggers">
          {triggers.map(({ ring }) => {
            const { date, time } = formatInstant(ring.occurrenceMs, status);
            return (
              <li key={ring.id}>
                <span className="trigger-date">{date}</span> <strong>{time}</strong>{" "}
                <span className="trigger-name">{ring.label ?? ring.groupName}</span>
              </li>
            );
          })}
        </ol>
      )}
    </PanelCard>
  );
}
