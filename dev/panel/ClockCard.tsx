import type { SubmitEvent } from "react";

import { toInstantMs } from "../../src/core/time/localTime";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/core/time/units";
import type { DeviceStatus } from "../device/PreviewDevice";
import { formatInstant } from "./formatInstant";
import { PanelCard } from "./PanelCard";
import { PanelSwitch } from "./PanelSwitch";
import { TimeZoneSelect } from "./TimeZoneSelect";
import type { RunAction } from "./useDeviceConnection";

interface ClockCardProps {
  readonly status: DeviceStatus;
  readonly onAction: RunAction;
}

const CLOCK_STEPS = [
  { label: "−1 h", offsetMs: -HOUR_MS },
  { label: "+1 min", offsetMs: MINUTE_MS },
  { label: "+10 min", offsetMs: 10 * MINUTE_MS },
  { label: "+1 h", offsetMs: HOUR_MS },
  { label: "+1 day", offsetMs: DAY_MS },
];

/** `wallMs` is a local date and time read as UTC, which is what `valueAsNumber` returns. */
function convertWallTime(wallMs: number, timeZone: string): number {
  const date = new Date(wallMs);
  const time = { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
  return toInstantMs(Math.floor(wallMs / DAY_MS), time, timeZone);
}

export function ClockCard({ status, onAction }: ClockCardProps) {
  const { date, time } = formatInstant(status.nowMs, status);

  function handleSubmit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    const input = event.currentTarget.elements.namedItem("wallTime") as HTMLInputElement;
    onAction((device) => device.setClock(convertWallTime(input.valueAsNumber, status.timeZone)));
  }

  return (
    <PanelCard title="Clock">
      <div className="row">
        <p role="timer">
          <span className="clock-time">{time}</span> <span className="hint">{date}</span>
        </p>
        <button className="text" onClick={() => onAction((device) => device.setClock(Date.now()))}>
          Real time
        </button>
      </div>
      <div className="button-row" role="group" aria-label="Move the clock">
        {CLOCK_STEPS.map(({ label, offsetMs }) => (
          <button
            key={label}
            onClick={() =>
              onAction((device) => device.setClock(device.getStatus().nowMs + offsetMs))
            }
          >
            {label}
          </button>
        ))}
      </div>
      <form className="row" onSubmit={handleSubmit}>
        <input
          type="datetime-local"
          name="wallTime"
          aria-label="Date and time"
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          required
        />
        <button>Set clock</button>
      </form>
      <TimeZoneSelect
        timeZone={status.timeZone}
        onChange={(timeZone) => onAction((device) => device.setTimeZone(timeZone))}
      />
      <PanelSwitch
        label="24-hour format"
        isOn={status.is24Hour}
        onChange={(is24Hour) => onAction((device) => device.set24HourFormat(is24Hour))}
      />
    </PanelCard>
  );
}
