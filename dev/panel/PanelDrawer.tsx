import "./drawer.css";

import { useRef, useState } from "react";

import { useColorSchemeSetting } from "./colorSchemeSetting";
import { DevicePanel } from "./DevicePanel";
import { PanelIcon } from "./PanelIcon";
import { PanelNotices } from "./PanelNotices";
import { THEME_VARIABLES } from "./themeVariables";
import { useDeviceConnection } from "./useDeviceConnection";

/** The panel of a phone-sized window: a tab in the app's side margin that opens a sheet. */
export function PanelDrawer() {
  const connection = useDeviceConnection();
  const colorScheme = useColorSchemeSetting();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen(): void {
    setIsOpen(true);
    dialogRef.current?.showModal();
  }

  const closeButton = (
    <button
      className="text"
      aria-label="Close device panel"
      onClick={() => dialogRef.current?.close()}
    >
      <PanelIcon name="close" />
    </button>
  );

  return (
    <aside
      className="preview drawer"
      style={{ ...THEME_VARIABLES, colorScheme }}
      aria-label="Preview tools"
    >
      <button
        className="edge-tab"
        aria-label="Open device panel"
        title="Device panel"
        onClick={handleOpen}
      />
      {!isOpen && <PanelNotices connection={connection} />}
      <dialog ref={dialogRef} aria-label="Device panel" onClose={() => setIsOpen(false)}>
        {isOpen && <DevicePanel connection={connection} headerAction={closeButton} />}
      </dialog>
    </aside>
  );
}
