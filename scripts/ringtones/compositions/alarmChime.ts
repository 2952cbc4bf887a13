import type { Composition } from "../Composition";
import { harp, vibraphone } from "../instruments/struck";

/** The notification channel's sound, which covers start-up. Open fifths suit most ringtones. */
export const alarmChime: Composition = {
  beatsPerMinute: 120,
  beatsPerBar: 4,
  room: { decayS: 1.2, levelDb: -12 },
  tracks: [
    { instrument: harp, gainDb: 0, bars: ["D5:.35 A5 E6 A5+D6:2.95"] },
    { instrument: vibraphone, gainDb: -8, bars: ["-:1.05 A6:2.95"] },
  ],
};
