import { PanelIcon, type PanelIconName } from "./PanelIcon";
import type { DeviceConnection } from "./useDeviceConnection";

interface PanelNoticesProps {
  readonly connection: DeviceConnection;
}

interface Notice {
  readonly icon: PanelIconName;
  readonly text: string;
}

function listNotices({ status, isWaitingForDatabase, failure }: DeviceConnection): Notice[] {
  const notices: Notice[] = [];
  if (isWaitingForDatabase) {
    notices.push({
      icon: "tab",
      text: "Another tab holds the database. Close that tab, and the app starts here.",
    });
  }
  if (status?.sound?.state === "blocked") {
    notices.push({
      icon: "volume-off",
      text: "The browser blocks sound until you click. Click anywhere to hear it.",
    });
  }
  if (failure !== null) {
    notices.push({ icon: "alert-outline", text: `That did not work: ${failure}` });
  }
  return notices;
}

export function PanelNotices({ connection }: PanelNoticesProps) {
  return (
    <div className="notices" aria-live="polite">
      {listNotices(connection).map(({ icon, text }) => (
        <p key={icon} className="notice">
          <PanelIcon name={icon} />
          {text}
        </p>
      ))}
    </div>
  );
}
