import "./frame.css";

import { useColorSchemeSetting } from "./colorSchemeSetting";
import { DevicePanel } from "./DevicePanel";
import { formatInstant } from "./formatInstant";
import { PanelIcon } from "./PanelIcon";
import { THEME_VARIABLES } from "./themeVariables";
import { useDeviceConnection } from "./useDeviceConnection";

/**
 * The iframe gives the app a window of its own, so window dimensions and modals behave as on a
 * phone.
 */
export function FramedPreview() {
  const connection = useDeviceConnection();
  const colorScheme = useColorSchemeSetting();
  const { status } = connection;

  return (
    <div className="preview stage" style={{ ...THEME_VARIABLES, colorScheme }}>
      <main className="phone">
        <div className="status-bar" aria-hidden>
          <span>{status && formatInstant(status.nowMs, status).time}</span>
          <span className="camera" />
          <span>
            {status?.isVibrating && <PanelIcon name="vibrate" />}
            {status?.triggers.some(({ isArmed }) => isArmed) && <PanelIcon name="alarm" />}
            <PanelIcon name="battery" />
          </span>
        </div>
        <iframe title="Wakerota" src="/?panel=hidden" allow="autoplay" />
      </main>
      <aside aria-label="Device panel">
        <DevicePanel connection={connection} />
      </aside>
    </div>
  );
}
