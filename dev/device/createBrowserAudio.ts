import type { AudioPlayer, PlaybackRequest } from "../../src/core/platform/services";
import type { SoundStatus } from "./PreviewDevice";

export interface BrowserAudio extends AudioPlayer {
  getStatus(): SoundStatus | null;
}

const getRingtoneUrl = require.context("../../android/app/src/main/res/raw", false, /\.ogg$/);
const BLOCKED_RETRY_DELAY_MS = 250;

/** Plays the same files as the phone, through one `<audio>` element. */
export function createBrowserAudio(): BrowserAudio {
  const element = document.body.appendChild(new Audio());
  element.loop = true;
  let request: PlaybackRequest | null = null;
  let state: SoundStatus["state"] = "loading";

  function stop(): void {
    request = null;
    element.pause();
  }

  function handleFailure(failedRequest: PlaybackRequest, error: Error): void {
    // Replacing or stopping a request rejects its pending `play()`.
    if (request !== failedRequest) return;
    if (error.name === "NotAllowedError") {
      state = "blocked";
      setTimeout(() => startPlayback(failedRequest), BLOCKED_RETRY_DELAY_MS);
    } else {
      stop();
      failedRequest.onError(error);
    }
  }

  function startPlayback(startedRequest: PlaybackRequest): void {
    if (request !== startedRequest) return;
    element.play().then(
      () => {
        if (request !== startedRequest) return;
        state = "playing";
        startedRequest.onStart();
      },
      (error: Error) => handleFailure(startedRequest, error),
    );
  }

  return {
    stop,
    play(nextRequest) {
      request = nextRequest;
      state = "loading";
      element.src = getRingtoneUrl(`./${nextRequest.assetFile}`);
      element.volume = nextRequest.gain;
      startPlayback(nextRequest);
    },
    reassertVolume() {
      if (request) element.volume = request.gain;
    },
    getStatus: () => request && { assetFile: request.assetFile, gain: request.gain, state },
  };
}
