import { atom, useAtom } from "jotai";

import { DeleteAlarmDialog } from "../../../components/DeleteAlarmDialog";
import type { Alarm } from "../../../models/Alarm";

export const alarmToDeleteAtom = atom<Alarm | null>(null);

/** The one confirmation that all rows share. */
export function SwipeDeleteDialog() {
  const [alarm, setAlarm] = useAtom(alarmToDeleteAtom);
  return alarm && <DeleteAlarmDialog alarm={alarm} onClose={() => setAlarm(null)} />;
}
