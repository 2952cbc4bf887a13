import {
  createTriggerSuffix,
  formatTriggerIdPrefix,
  parseTriggerId,
} from "../../../src/core/alarms/triggerId";

test("an id holds the instant, the local date and the alarm id", () => {
  const occurrence = { instantMs: 1_799_735_400_000, epochDay: 20_830 };

  const parts = parseTriggerId(`${formatTriggerIdPrefix("alarm-1", occurrence)}k3j9x0qa`);

  expect(parts).toEqual({ ...occurrence, alarmId: "alarm-1" });
});

test("ids sort by time when the instants differ in length", () => {
  const [earlierId, laterId] = [999, 1000].map((instantMs) =>
    formatTriggerIdPrefix("alarm-1", { instantMs, epochDay: 0 }),
  );

  expect([laterId, earlierId].sort()).toEqual([earlierId, laterId]);
});

test.each([0, 0.5, 1 - Number.EPSILON])("the suffix for %d has eight characters", (fraction) => {
  expect(createTriggerSuffix(fraction)).toMatch(/^[0-9a-z]{8}$/);
});
