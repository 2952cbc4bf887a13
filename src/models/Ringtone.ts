export const RINGTONE_CATEGORIES = ["gentle", "bright", "loud"] as const;

/** `titleKey` is a key of `ringtones.titles`; `assetFile` is in android/app/src/main/res/raw. */
export const RINGTONES = [
  { id: 1, category: "gentle", titleKey: "firstLight", assetFile: "ringtone_first_light.ogg" },
  { id: 2, category: "gentle", titleKey: "musicBox", assetFile: "ringtone_music_box.ogg" },
  { id: 3, category: "gentle", titleKey: "windChimes", assetFile: "ringtone_wind_chimes.ogg" },
  { id: 4, category: "gentle", titleKey: "slowTide", assetFile: "ringtone_slow_tide.ogg" },
  { id: 5, category: "gentle", titleKey: "kalimba", assetFile: "ringtone_kalimba.ogg" },
  { id: 6, category: "bright", titleKey: "marimbaRun", assetFile: "ringtone_marimba_run.ogg" },
  { id: 7, category: "bright", titleKey: "morningBells", assetFile: "ringtone_morning_bells.ogg" },
  { id: 8, category: "bright", titleKey: "earlyBird", assetFile: "ringtone_early_bird.ogg" },
  { id: 9, category: "bright", titleKey: "arcade", assetFile: "ringtone_arcade.ogg" },
  { id: 10, category: "bright", titleKey: "skylark", assetFile: "ringtone_skylark.ogg" },
  { id: 11, category: "loud", titleKey: "digitalBeep", assetFile: "ringtone_digital_beep.ogg" },
  { id: 12, category: "loud", titleKey: "twinBells", assetFile: "ringtone_twin_bells.ogg" },
  { id: 13, category: "loud", titleKey: "lowPulse", assetFile: "ringtone_low_pulse.ogg" },
  { id: 14, category: "loud", titleKey: "bugleCall", assetFile: "ringtone_bugle_call.ogg" },
  { id: 15, category: "loud", titleKey: "siren", assetFile: "ringtone_siren.ogg" },
] as const;

export type Ringtone = (typeof RINGTONES)[number];

export function getRingtone(ringtoneId: number): Ringtone {
  const ringtone = RINGTONES.find(({ id }) => id === ringtoneId);
  if (!ringtone) {
    throw new RangeError(`ringtoneId ${ringtoneId} is not in 1–${RINGTONES.length}`);
  }
  return ringtone;
}
