import type { DeviceStatus } from "../device/PreviewDevice";
import type { DatabaseFault } from "../fakes/PhoneState";
import { PanelCard } from "./PanelCard";
import { PanelIcon } from "./PanelIcon";
import { PanelSwitch } from "./PanelSwitch";
import type { RunAction } from "./useDeviceConnection";

interface AppCardProps {
  readonly status: DeviceStatus;
  readonly onAction: RunAction;
}

const FAULT_SWITCHES: readonly { fault: DatabaseFault; label: string }[] = [
  { fault: "nextWrite", label: "Fail the next write" },
  { fault: "writes", label: "Fail every write" },
  { fault: "open", label: "Fail to open the database" },
];

export function AppCard({ status, onAction }: AppCardProps) {
  function handleFaultChange(fault: DatabaseFault): void {
    onAction((device) => {
      device.setDatabaseFault(fault);
      // The app opens the database only when it starts.
      if (fault === "open") device.restartApp();
    });
  }

  function handleReset(): void {
    // eslint-disable-next-line no-alert -- The panel is a web page, not part of the app.
    if (window.confirm("Delete every group and alarm, and start as a fresh install?")) {
      onAction((device) => device.reset());
    }
  }

  return (
    <PanelCard title="App and storage">
      {FAULT_SWITCHES.map(({ fault, label }) => (
        <PanelSwitch
          key={fault}
          label={label}
          isOn={status.databaseFault === fault}
          onChange={(isOn) => handleFaultChange(isOn ? fault : "none")}
        />
      ))}
      <div className="button-row">
        <button onClick={() => onAction((device) => device.restartApp())}>
          <PanelIcon name="restart" />
          Restart app
        </button>
        <button className="destructive" onClick={handleReset}>
          <PanelIcon name="delete-outline" />
          Reset
        </button>
      </div>
    </PanelCard>
  );
}
