import notifications from "./notifications.json";
import time from "./time.json";

export const en = { notifications, time };
