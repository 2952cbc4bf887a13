import "./controls.css";
import "./panel.css";

import type { ReactNode } from "react";

import { AlarmsCard } from "./AlarmsCard";
import { AppCard } from "./AppCard";
import { ClockCard } from "./ClockCard";
import { OutputCard } from "./OutputCard";
import { PanelNotices } from "./PanelNotices";
import { PermissionsCard } from "./PermissionsCard";
import { ThemeCard } from "./ThemeCard";
import { TriggersCard } from "./TriggersCard";
import type { DeviceConnection } from "./useDeviceConnection";

interface DevicePanelProps {
  readonly connection: DeviceConnection;
  readonly headerAction?: ReactNode;
}

export function DevicePanel({ connection, headerAction }: DevicePanelProps) {
  const { status, isWaitingForDatabase, runAction } = connection;

  return (
    <div className="panel">
      <header>
        <img src="/icon.svg" alt="" />
        <div>
          <h1>Device panel</h1>
          <p className="hint">Wakerota’s simulated phone</p>
        </div>
        {headerAction}
      </header>
      <PanelNotices connection={connection} />
      {!status && !isWaitingForDatabase && <p className="hint">Starting the app…</p>}
      {status && (
        <div className="columns">
          <div className="column">
            <AlarmsCard status={status} onAction={runAction} />
            <OutputCard status={status} />
            <TriggersCard status={status} />
            <ThemeCard />
          </div>
          <div className="column">
            <ClockCard status={status} onAction={runAction} />
            <PermissionsCard status={status} onAction={runAction} />
            <AppCard status={status} onAction={runAction} />
          </div>
        </div>
      )}
    </div>
  );
}
