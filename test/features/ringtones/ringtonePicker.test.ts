import { screen } from "@testing-library/react-native";

import { buildAlarm } from "../../builders/buildAlarm";
import { pressButton, pressRadio, queryButton, setSliderValue } from "../../support/controls";
import { pressBack, sendAppToBackground } from "../../support/device";
import { openAlarm } from "../../support/home";
import { renderApp, type RenderedApp } from "../../support/renderApp";
import { ringNextAlarm } from "../../support/ringing";
import { listStoredAlarms } from "../../support/storedData";
import { actAndSettle } from "../../support/time";
import { queryToast } from "../../support/toast";

let phone: RenderedApp;

beforeEach(async () => {
  phone = await renderApp({ alarms: [buildAlarm({ ringtoneId: 2 })] });
  await openAlarm("07:00");
  await setSliderValue("Volume", 4);
  await pressButton(/^Ringtone/);
});

describe("Ringtone Picker", () => {
  it("lists 15 tones, with the alarm's own selected", () => {
    expect(screen.getAllByRole("radio")).toHaveLength(15);
    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Music Box");
  });

  it("returns the chosen tone to the editor on Select", async () => {
    await pressRadio("Siren");
    await pressButton("Select");
    await pressButton("Save");
    expect(await listStoredAlarms(phone)).toMatchObject([{ ringtoneId: 15, volume: 4 }]);
  });

  it("leaves the editor's tone unchanged on Back", async () => {
    await pressRadio("Siren");
    await pressButton("Back");
    expect(queryButton("Ringtone, Music Box")).toBeOnTheScreen();
  });
});

describe("a preview", () => {
  it("plays at the editor's current volume", async () => {
    await pressRadio("Siren");
    expect(phone.audio.getPlayingSound()).toEqual({ assetFile: "ringtone_siren.ogg", gain: 0.4 });
  });

  it("stops on a second tap", async () => {
    await pressRadio("Siren");
    await pressRadio("Siren");
    expect(phone.audio.getPlayingSound()).toBeNull();
  });

  it("stops when the app goes to the background", async () => {
    await pressRadio("Siren");
    await sendAppToBackground();
    expect(phone.audio.getPlayingSound()).toBeNull();
  });

  it("stays silent if the user leaves before it has loaded", async () => {
    phone.audio.setLoadMode("delayed");
    await pressRadio("Wind Chimes");
    await pressRadio("Kalimba");
    await pressBack();
    await actAndSettle(() => phone.audio.finishLoading());
    expect(phone.audio.getPlayingSound()).toBeNull();
  });

  it("shows a toast if the tone cannot play", async () => {
    phone.audio.setLoadMode("failing");
    await pressRadio("Siren");
    expect(queryToast("Couldn’t play that ringtone.")).toBeOnTheScreen();
  });
});

describe("an alarm that fires during a preview", () => {
  const ALARM_SOUND = { assetFile: "ringtone_music_box.ogg", gain: 0.7 };

  beforeEach(async () => {
    await pressRadio("Siren");
    await ringNextAlarm(phone);
  });

  it("replaces the preview", () => {
    expect(phone.audio.getPlayingSound()).toEqual(ALARM_SOUND);
  });

  it("keeps sounding when the picker unmounts", async () => {
    await phone.recreateActivity();
    expect(phone.audio.getPlayingSound()).toEqual(ALARM_SOUND);
  });
});
