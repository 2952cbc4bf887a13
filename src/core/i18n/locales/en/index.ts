import alarm from "./alarm.json";
import common from "./common.json";
import editor from "./editor.json";
import errors from "./errors.json";
import groups from "./groups.json";
import home from "./home.json";
import notifications from "./notifications.json";
import permissions from "./permissions.json";
import ringing from "./ringing.json";
import ringtones from "./ringtones.json";
import settings from "./settings.json";
import time from "./time.json";
import week from "./week.json";

export const en = {
  alarm,
  common,
  editor,
  errors,
  groups,
  home,
  notifications,
  permissions,
  ringing,
  ringtones,
  settings,
  time,
  week,
};
