import { HEARTBEAT_INTERVAL_MS } from "../../../src/core/ringing/playback";
import { getRingtone } from "../../../src/models/Ringtone";
import { isTonePlaying } from "../support/phoneQueries";
import { startWithAlarms } from "../support/startWithAlarms";
import { dismissCurrentRing } from "../support/userActions";

describe("a ring", () => {
  test("plays the alarm's tone at a tenth of the maximum per volume step", async () => {
    const { phone } = await startWithAlarms([{ ringtoneId: 12, volume: 4 }]);

    await phone.ringNextAlarm();

    const { assetFile } = getRingtone(12);
    expect(phone.audio.getPlayingSound()).toEqual({ assetFile, gain: 0.4 });
  });

  test.each([true, false])("vibrates: %s, as the alarm says", async (vibrate) => {
    const { phone } = await startWithAlarms([{ vibrate }]);

    await phone.ringNextAlarm();

    expect(phone.vibrator.isVibrating()).toBe(vibrate);
  });

  test("restores the volume on each heartbeat", async () => {
    const { phone } = await startWithAlarms([{}]);
    await phone.ringNextAlarm();

    await phone.advanceBy(3 * HEARTBEAT_INTERVAL_MS);

    expect(phone.audio.calls.filter(({ method }) => method === "reassertVolume")).toHaveLength(3);
  });

  test("restarts a vibration that the system stopped", async () => {
    const { phone } = await startWithAlarms([{}]);
    await phone.ringNextAlarm();
    phone.vibrator.stop();

    await phone.advanceBy(HEARTBEAT_INTERVAL_MS);

    expect(phone.vibrator.isVibrating()).toBe(true);
  });

  test("has no heartbeat after its dismissal", async () => {
    const { phone } = await startWithAlarms([{}]);
    await phone.ringNextAlarm();
    await dismissCurrentRing(phone);

    await phone.advanceBy(HEARTBEAT_INTERVAL_MS);

    expect(phone.vibrator.getStartCount()).toBe(1);
  });
});

describe("a preview", () => {
  test("replaces the previous one", async () => {
    const { phone, runtime } = await startWithAlarms([]);
    runtime.startPreview(3, 7, jest.fn());

    runtime.startPreview(5, 2, jest.fn());

    await phone.advanceBy(0);
    const { assetFile } = getRingtone(5);
    expect(phone.audio.getPlayingSound()).toEqual({ assetFile, gain: 0.2 });
    expect(runtime.getSnapshot().previewRingtoneId).toBe(5);
  });

  test("that is stopped before it has loaded stays silent", async () => {
    const { phone, runtime } = await startWithAlarms([]);
    phone.audio.setLoadMode("delayed");
    runtime.startPreview(3, 7, jest.fn());
    runtime.startPreview(5, 7, jest.fn());

    runtime.stopPreview();

    phone.audio.finishLoading();
    expect(isTonePlaying(phone)).toBe(false);
  });

  test("that cannot play ends and reports the error", async () => {
    const { phone, runtime } = await startWithAlarms([]);
    const onError = jest.fn();
    runtime.startPreview(3, 7, onError);

    phone.audio.failPlayback();

    expect(onError).toHaveBeenCalledTimes(1);
    expect(runtime.getSnapshot().previewRingtoneId).toBeNull();
  });

  test("ends when an alarm fires", async () => {
    const { phone, runtime } = await startWithAlarms([{ volume: 9 }]);
    runtime.startPreview(3, 2, jest.fn());

    await phone.ringNextAlarm();

    expect(runtime.getSnapshot().previewRingtoneId).toBeNull();
    expect(phone.audio.getPlayingSound()?.gain).toBe(0.9);
  });

  test("that is stopped after an alarm fired does not stop the alarm", async () => {
    const { phone, runtime } = await startWithAlarms([{}]);
    runtime.startPreview(3, 2, jest.fn());
    await phone.ringNextAlarm();

    runtime.stopPreview();

    expect(isTonePlaying(phone)).toBe(true);
  });

  test("does not start while an alarm rings", async () => {
    const { phone, runtime } = await startWithAlarms([{ volume: 9 }]);
    await phone.ringNextAlarm();

    runtime.startPreview(3, 2, jest.fn());

    expect(phone.audio.getPlayingSound()?.gain).toBe(0.9);
  });
});
