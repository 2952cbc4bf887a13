import { expect, test as baseTest } from "@playwright/test";

import { PERMISSION_KINDS } from "../../../src/models/Permission";
import { createDeviceDriver, type DeviceDriver } from "./createDeviceDriver";

interface Fixtures {
  /** If false, `device` starts with every permission granted and the prompt acknowledged. */
  isFreshInstall: boolean;
  /** The text of an error that the test causes on purpose. */
  expectedError: string | undefined;
  /** The simulated phone, on Monday 2027-01-11 at 12:00 UTC. The app is not open yet. */
  device: DeviceDriver;
  /** Fails the test if any of its pages logs or throws an error. */
  browserErrorCheck: void;
}

/** react-native-modal subscribes to BackHandler, which react-native-web reports as an error. */
const BACK_HANDLER_MESSAGE = "BackHandler is not supported on web and should not be used.";

export const test = baseTest.extend<Fixtures>({
  isFreshInstall: [false, { option: true }],
  expectedError: [undefined, { option: true }],

  browserErrorCheck: [
    async ({ context, expectedError }, runTest) => {
      const errors: string[] = [];
      context.on("weberror", (webError) => errors.push(String(webError.error())));
      context.on("console", (message) => {
        if (message.type() === "error" && message.text() !== BACK_HANDLER_MESSAGE) {
          errors.push(message.text());
        }
      });
      await runTest();
      const unexpectedErrors = errors.filter(
        (text) => !(expectedError && text.includes(expectedError)),
      );
      expect(unexpectedErrors, "errors in the browser").toEqual([]);
    },
    { auto: true },
  ],

  async device({ page, isFreshInstall }, runTest) {
    await page.goto("/?panel=hidden&launch=manual");
    const device = createDeviceDriver(page);
    await device.setClock("2027-01-11T12:00:00Z");
    if (!isFreshInstall) {
      for (const kind of PERMISSION_KINDS) await device.setPermission(kind, true);
      await device.runCommand("updateSettings", { permissionsAcknowledged: true });
    }
    await runTest(device);
  },
});

export { expect };
