export interface Settings {
  readonly showRemainingTime: boolean;
  readonly permissionsAcknowledged: boolean;
  readonly swipeHintDismissed: boolean;
  /** The group of the alarm that was saved last. The group may have been deleted since. */
  readonly lastGroupId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  showRemainingTime: false,
  permissionsAcknowledged: false,
  swipeHintDismissed: false,
  lastGroupId: null,
};
