import Sound from "react-native-sound";

import { createAttemptStep } from "../../attemptStep";
import { SECOND_MS } from "../../time/units";
import type { AudioPlayer, Logger, PlaybackRequest } from "../services";
import NativeAlarmSystem from "./specs/NativeAlarmSystem";

/** react-native-sound never calls back after some load failures. */
const LOAD_TIMEOUT_MS = 10 * SECOND_MS;

const LOOP_FOREVER = -1;

export function createAudioPlayer(logger: Logger): AudioPlayer {
  const attemptStep = createAttemptStep(logger);
  let stopLoop: (() => void) | null = null;

  /** The gain is relative to the alarm stream's level, so that level has to be the maximum. */
  function raiseVolume(): void {
    void attemptStep("raising the alarm volume", () => NativeAlarmSystem.raiseAlarmVolume());
  }

  function stop(): void {
    if (!stopLoop) return;
    stopLoop();
    stopLoop = null;
    void attemptStep("restoring the alarm volume", () => NativeAlarmSystem.restoreAlarmVolume());
  }

  return {
    play(request) {
      stopLoop?.();
      raiseVolume();
      stopLoop = startLoop({
        ...request,
        onError(error) {
          stop();
          request.onError(error);
        },
      });
    },
    stop,
    reassertVolume() {
      if (stopLoop) raiseVolume();
    },
  };
}

/** Returns a function that stops the sound, whether it is loading or playing. */
function startLoop({ assetFile, gain, onStart, onError }: PlaybackRequest): () => void {
  let isStopped = false;

  function reportFailure(reason: string): void {
    if (!isStopped) onError(new Error(`assetFile ${assetFile} ${reason}`));
  }

  const loadTimer = setTimeout(
    () => reportFailure(`did not load within ${LOAD_TIMEOUT_MS} ms`),
    LOAD_TIMEOUT_MS,
  );

  // With `mixWithOthers` false, any loss of audio focus would pause the alarm.
  Sound.setCategory("Alarm", true);
  // Until this callback, the library ignores `release`, the volume and the loop count.
  const sound = new Sound(assetFile, Sound.MAIN_BUNDLE, (loadError: unknown) => {
    clearTimeout(loadTimer);
    if (isStopped) {
      sound.release();
    } else if (loadError) {
      reportFailure(`did not load: ${JSON.stringify(loadError)}`);
    } else {
      sound.setVolume(gain);
      sound.setNumberOfLoops(LOOP_FOREVER);
      // The library reports a playback error as a success, and a loop has no other end.
      sound.play(() => reportFailure("stopped during playback"));
      onStart();
    }
  });

  return () => {
    isStopped = true;
    clearTimeout(loadTimer);
    sound.release();
  };
}
