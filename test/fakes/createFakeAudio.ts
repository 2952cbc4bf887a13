import type { AudioPlayer, PlaybackRequest } from "../../src/core/platform/services";

type Sound = Pick<PlaybackRequest, "assetFile" | "gain">;

type AudioCall =
  ({ readonly method: "play" } & Sound) | { readonly method: "stop" | "reassertVolume" };

/** What happens to a later `play`: it starts, waits for `finishLoading`, or fails. */
type LoadMode = "immediate" | "delayed" | "failing";

export interface FakeAudio extends AudioPlayer {
  readonly calls: AudioCall[];
  /** Null while nothing is audible, which includes loading. */
  getPlayingSound(): Sound | null;
  setLoadMode(loadMode: LoadMode): void;
  finishLoading(): void;
  /** Fails the sound that is loading or playing. */
  failPlayback(): void;
}

export function createFakeAudio(): FakeAudio {
  const calls: AudioCall[] = [];
  let loadMode: LoadMode = "immediate";
  let request: PlaybackRequest | null = null;
  let hasStarted = false;

  function finishLoading(): void {
    if (!request || hasStarted) return;
    hasStarted = true;
    request.onStart();
  }

  function failPlayback(): void {
    const failedRequest = request;
    request = null;
    failedRequest?.onError(new Error(`simulated playback failure of ${failedRequest.assetFile}`));
  }

  return {
    calls,
    finishLoading,
    failPlayback,

    play(nextRequest) {
      calls.push({ method: "play", assetFile: nextRequest.assetFile, gain: nextRequest.gain });
      request = nextRequest;
      hasStarted = false;
      if (loadMode === "delayed") return;
      const completeLoad = loadMode === "failing" ? failPlayback : finishLoading;
      // As on the phone, no callback runs before `play` returns.
      void Promise.resolve().then(() => {
        if (request === nextRequest) completeLoad();
      });
    },
    stop() {
      calls.push({ method: "stop" });
      request = null;
    },
    reassertVolume() {
      calls.push({ method: "reassertVolume" });
    },

    getPlayingSound: () =>
      request && hasStarted ? { assetFile: request.assetFile, gain: request.gain } : null,
    setLoadMode(nextLoadMode) {
      loadMode = nextLoadMode;
    },
  };
}
