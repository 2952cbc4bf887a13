import type { AudioPlayer } from "../../../../src/core/platform/services";
import {
  createNativeDevice,
  flushTasks,
  type NativeDevice,
} from "../../../fakes/native/createNativeDevice";

const LOAD_TIMEOUT_MS = 10_000;

let device: NativeDevice;
let audio: AudioPlayer;

beforeEach(async () => {
  device = await createNativeDevice();
  audio = device.startServices().audio;
});

function playTone(assetFile = "ringtone_siren.ogg") {
  const request = { assetFile, gain: 0.7, onStart: jest.fn(), onError: jest.fn() };
  audio.play(request);
  return request;
}

function finishLoads(error: object | null = null): void {
  device.sound.listPlayers().forEach((player) => player.finishLoading(error, null));
}

describe("a tone that loads", () => {
  it("loops the raw resource at the requested gain", async () => {
    playTone();
    await flushTasks();

    expect(device.sound.listPlaying()).toMatchObject([
      { resourceName: "ringtone_siren", gain: 0.7, isLooping: true },
    ]);
  });

  it("plays on the alarm stream and ignores the audio focus", () => {
    playTone();

    expect(device.sound.setCategory).toHaveBeenCalledWith("Alarm", true);
  });

  it("raises the stream and selects it before the player is prepared", () => {
    device.callLog.length = 0;

    playTone();

    expect(device.callLog).toEqual([
      "alarmSystem.raiseAlarmVolume",
      "sound.setCategory",
      "sound.prepare",
    ]);
  });

  it("reports its start and no timeout", async () => {
    const request = playTone();
    await jest.runAllTimersAsync();

    expect(request.onStart).toHaveBeenCalledTimes(1);
    expect(request.onError).not.toHaveBeenCalled();
  });

  it("plays even if the stream cannot be raised", async () => {
    const logError = jest.spyOn(console, "error").mockImplementationOnce(() => {});
    device.alarmSystem.raiseAlarmVolume.mockRejectedValueOnce(new Error("not allowed"));

    playTone();
    await flushTasks();

    expect(device.sound.listPlaying()).toHaveLength(1);
    expect(logError).toHaveBeenCalledWith("raising the alarm volume failed", expect.any(Error));
  });

  it("replaces the previous tone", async () => {
    playTone("ringtone_kalimba.ogg");
    await flushTasks();

    playTone("ringtone_siren.ogg");
    await flushTasks();

    expect(device.sound.listPlayers()).toMatchObject([{ resourceName: "ringtone_siren" }]);
  });

  it("reports a playback error, which the library passes as a success", async () => {
    const request = playTone();
    await flushTasks();

    device.sound.listPlaying()[0]?.onCompletion?.(true);

    expect(request.onError).toHaveBeenCalledWith(
      new Error("assetFile ringtone_siren.ogg stopped during playback"),
    );
  });

  it("releases the player and restores the user's level on a stop", async () => {
    playTone();
    await flushTasks();

    audio.stop();

    expect(device.sound.listPlayers()).toEqual([]);
    expect(device.alarmSystem.restoreAlarmVolume).toHaveBeenCalledTimes(1);
  });
});

describe("a tone that is still loading", () => {
  beforeEach(() => {
    device.sound.state.loadsAutomatically = false;
  });

  it("never plays and leaves no player once it is replaced and stopped", () => {
    playTone("ringtone_wind_chimes.ogg");
    playTone("ringtone_kalimba.ogg");
    audio.stop();

    finishLoads();

    expect(device.sound.play).not.toHaveBeenCalled();
    expect(device.sound.listPlayers()).toEqual([]);
  });

  it("receives no callback once it is replaced", () => {
    const replacedRequest = playTone();
    playTone();

    finishLoads({ what: 1 });

    expect(replacedRequest.onError).not.toHaveBeenCalled();
  });

  it("reports a load error once", async () => {
    const request = playTone();

    finishLoads({ message: "resource not found" });
    await jest.runAllTimersAsync();

    expect(request.onError.mock.calls).toEqual([
      [new Error('assetFile ringtone_siren.ogg did not load: {"message":"resource not found"}')],
    ]);
  });

  it("restores the user's level after a load error", () => {
    playTone();

    finishLoads({ what: 1 });

    expect(device.alarmSystem.restoreAlarmVolume).toHaveBeenCalledTimes(1);
  });

  it("reports a load that never calls back", () => {
    const request = playTone();

    jest.advanceTimersByTime(LOAD_TIMEOUT_MS);

    expect(request.onError).toHaveBeenCalledTimes(1);
  });

  it("releases a player that loads after the timeout", () => {
    playTone();
    jest.advanceTimersByTime(LOAD_TIMEOUT_MS);

    finishLoads();

    expect(device.sound.listPlayers()).toEqual([]);
  });
});

it("leaves the stream alone when nothing plays", () => {
  audio.reassertVolume();

  expect(device.alarmSystem.raiseAlarmVolume).not.toHaveBeenCalled();
});
