import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { createRoot } from "react-dom/client";

import { createRootComponent } from "../src/app/createRootComponent";
import type { AppRuntime } from "../src/core/AppRuntime";
import { acquireDatabaseLock } from "./device/acquireDatabaseLock";
import { createPreviewDevice } from "./device/createPreviewDevice";
import { loadFonts } from "./loadFonts";
import { useColorSchemeSetting } from "./panel/colorSchemeSetting";
import { FramedPreview } from "./panel/FramedPreview";
import { PanelDrawer } from "./panel/PanelDrawer";

/** Room for the phone frame and the panel side by side. A phone in landscape is not this tall. */
const WIDE_WINDOW_QUERY = "(min-width: 860px) and (min-height: 540px)";

function renderOutsideApp(content: ReactNode): void {
  createRoot(document.body.appendChild(document.createElement("div"))).render(content);
}

function renderApp(runtime: AppRuntime): void {
  const Root = createRootComponent(runtime);
  registerRootComponent(function PreviewRoot() {
    return <Root colorScheme={useColorSchemeSetting()} />;
  });
}

async function startApp(url: URL): Promise<void> {
  await acquireDatabaseLock(() => {
    window.previewDevice = "waitingForDatabase";
  });
  const device = await createPreviewDevice(renderApp);
  window.previewDevice = device;

  if (url.searchParams.get("launch") === "manual") {
    // The parameter applies once, so that a reload opens the app.
    url.searchParams.delete("launch");
    window.history.replaceState(null, "", url);
  } else {
    device.openApp();
  }
}

async function startPreview(): Promise<void> {
  const url = new URL(window.location.href);
  await loadFonts();
  if (url.searchParams.get("panel") === "hidden") return startApp(url);

  const wideWindow = window.matchMedia(WIDE_WINDOW_QUERY);
  wideWindow.addEventListener("change", () => window.location.reload());
  if (wideWindow.matches) return renderOutsideApp(<FramedPreview />);

  renderOutsideApp(<PanelDrawer />);
  return startApp(url);
}

startPreview().catch(reportError);
