import {
  parseHour,
  parseMinute,
  parseTypedTime,
  splitHourInput,
  toTypedTime,
  type TypedTime,
} from "../../../src/features/editor/typedTime";

function buildTypedTime(overrides: Partial<TypedTime> = {}): TypedTime {
  return { hourText: "07", minuteText: "00", period: null, ...overrides };
}

describe("parseHour", () => {
  it.each([
    ["0", 0],
    ["7", 7],
    ["07", 7],
    [" 23 ", 23],
    ["１９", 19],
  ])('reads "%s" as %d on a 24-hour phone', (hourText, hour) => {
    expect(parseHour(buildTypedTime({ hourText }))).toBe(hour);
  });

  it.each(["", "24", "25", "-1", "007", "7.5", "1e1", "x"])('rejects "%s"', (hourText) => {
    expect(parseHour(buildTypedTime({ hourText }))).toBeNull();
  });

  it.each([
    ["12", "am", 0],
    ["7", "am", 7],
    ["12", "pm", 12],
    ["7", "pm", 19],
  ] as const)("reads %s %s as %d", (hourText, period, hour) => {
    expect(parseHour(buildTypedTime({ hourText, period }))).toBe(hour);
  });

  it.each(["0", "13"])('rejects "%s" on a 12-hour phone', (hourText) => {
    expect(parseHour(buildTypedTime({ hourText, period: "am" }))).toBeNull();
  });
});

describe("parseMinute", () => {
  it.each([
    ["0", 0],
    ["5", 5],
    ["59", 59],
    ["60", null],
    ["", null],
  ])('returns, for "%s", %s', (minuteText, minute) => {
    expect(parseMinute(buildTypedTime({ minuteText }))).toBe(minute);
  });
});

describe("parseTypedTime", () => {
  it.each([{ hourText: "24" }, { minuteText: "60" }])("returns null for %j", (overrides) => {
    expect(parseTypedTime(buildTypedTime(overrides))).toBeNull();
  });

  it.each([true, false])("inverts toTypedTime for every hour if is24Hour is %s", (is24Hour) => {
    const times = Array.from({ length: 24 }, (_, hour) => ({ hour, minute: 5 }));
    expect(times.map((time) => parseTypedTime(toTypedTime(time, is24Hour)))).toEqual(times);
  });
});

describe("toTypedTime", () => {
  it("writes midnight as 12 AM on a 12-hour phone", () => {
    const typedTime = toTypedTime({ hour: 0, minute: 5 }, false);
    expect(typedTime).toEqual({ hourText: "12", minuteText: "05", period: "am" });
  });
});

describe("splitHourInput", () => {
  it.each(["7:30", "7.30", "7,30", "7h30", "7 30", " 7 : 30 "])('splits "%s"', (text) => {
    expect(splitHourInput(text)).toEqual({ hourText: "7", minuteText: "30" });
  });

  it("returns an empty minute after a trailing separator", () => {
    expect(splitHourInput("7:")).toEqual({ hourText: "7", minuteText: "" });
  });

  it("returns no minute without a separator", () => {
    expect(splitHourInput("7")).toEqual({ hourText: "7" });
  });
});
