import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { DismissMethod } from "../models/Alarm";

type GroupParams = { groupId: string };

/** Why the editor opened Group Dialog. It comes back with the created group. */
type GroupPurpose = "select" | "saveAlarm";

export type AppRoutes = {
  Home: undefined;
  WeekAhead: undefined;
  GroupOptions: GroupParams;
  /** Renames `groupId`, or creates a group. */
  GroupDialog: { groupId?: string; purpose?: GroupPurpose };
  PauseGroup: GroupParams;
  /** Edits `alarmId`, or creates an alarm in `groupId`. The rest are results of other screens. */
  AlarmEditor: {
    alarmId?: string;
    groupId?: string;
    pickedRingtoneId?: number;
    createdGroup?: { groupId: string; purpose: GroupPurpose };
  };
  RingtonePicker: { ringtoneId: number; volume: number };
  ChallengePractice: { dismissMethod: DismissMethod };
  Settings: undefined;
  OpenSource: undefined;
  PermissionPrompt: undefined;
};

export type ScreenProps<Route extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Route>;

export type AppNavigation = ScreenProps<keyof AppRoutes>["navigation"];
