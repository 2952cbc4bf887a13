import { MAX_VOLUME } from "../../models/Alarm";
import type { Ring } from "../../models/Ring";
import { getRingtone } from "../../models/Ringtone";
import type { PlaybackRequest, Services } from "../platform/services";
import { SECOND_MS } from "../time/units";

export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;

interface PlaybackListeners {
  /** Called when the tone of a ring starts, and on each heartbeat while it plays. */
  readonly onToneAudible: () => void;
  readonly onPreviewChange: (ringtoneId: number | null) => void;
}

/** Owns the audio player and the vibrator. A ring always takes precedence over a preview. */
export interface Playback {
  /** Plays `ring` in place of whatever is playing, or nothing if it is null. */
  setRing(ring: Ring | null): void;
  /** Runs the next heartbeat now. Does nothing unless a ring is set. */
  runHeartbeat(): void;
  startPreview(ringtoneId: number, volume: number, onError: () => void): void;
  stopPreview(): void;
}

export function createPlayback(
  { audio, vibrator, clock, logger }: Services,
  listeners: PlaybackListeners,
): Playback {
  let currentRing: Ring | null = null;
  let isTonePlaying = false;
  let isPreviewing = false;
  let cancelHeartbeat: (() => void) | null = null;

  function playTone(
    { ringtoneId, volume }: Pick<Ring, "ringtoneId" | "volume">,
    { onStart, onError }: Pick<PlaybackRequest, "onStart" | "onError">,
  ): void {
    audio.play({
      assetFile: getRingtone(ringtoneId).assetFile,
      gain: volume / MAX_VOLUME,
      onStart,
      onError(error) {
        logger.logError(`playback of ringtoneId ${ringtoneId} failed`, error);
        onError(error);
      },
    });
  }

  function runHeartbeat(): void {
    if (!currentRing) return;
    cancelHeartbeat?.();
    cancelHeartbeat = clock.startTimer(HEARTBEAT_INTERVAL_MS, runHeartbeat);
    // Android stops a vibration when the screen turns off.
    if (currentRing.vibrate) vibrator.start();
    if (isTonePlaying) {
      audio.reassertVolume();
      listeners.onToneAudible();
    }
  }

  function setRing(ring: Ring | null): void {
    stopPreview();
    if (currentRing) {
      cancelHeartbeat?.();
      audio.stop();
      vibrator.stop();
    }
    currentRing = ring;
    isTonePlaying = false;
    if (!ring) return;

    runHeartbeat();
    playTone(ring, {
      onStart() {
        isTonePlaying = true;
        listeners.onToneAudible();
      },
      onError() {
        isTonePlaying = false;
      },
    });
  }

  function startPreview(ringtoneId: number, volume: number, onError: () => void): void {
    if (currentRing) return;
    isPreviewing = true;
    listeners.onPreviewChange(ringtoneId);
    playTone(
      { ringtoneId, volume },
      {
        onError() {
          stopPreview();
          onError();
        },
        onStart() {},
      },
    );
  }

  function stopPreview(): void {
    if (!isPreviewing) return;
    isPreviewing = false;
    audio.stop();
    listeners.onPreviewChange(null);
  }

  return { setRing, runHeartbeat, startPreview, stopPreview };
}
