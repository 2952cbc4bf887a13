import { addMinutesToTime, parseLabel } from "../../src/models/Alarm";

describe("parseLabel", () => {
  test.each([null, "", " \n\u200B", "\u200E"])("returns null for the blank label %j", (input) => {
    expect(parseLabel(input)).toBeNull();
  });

  test("trims the label and keeps markup characters", () => {
    expect(parseLabel(" <b>Tom & Jo</b> ")).toBe("<b>Tom & Jo</b>");
  });

  test("accepts 40 code points that take 80 code units", () => {
    expect(parseLabel("😴".repeat(40))).toBe("😴".repeat(40));
  });

  test("rejects 41 code points", () => {
    expect(() => parseLabel("a".repeat(41))).toThrow(
      expect.objectContaining({ code: "labelTooLong" }),
    );
  });
});

describe("addMinutesToTime", () => {
  test("carries into the hour", () => {
    expect(addMinutesToTime({ hour: 6, minute: 50 }, 10)).toEqual({ hour: 7, minute: 0 });
  });

  test("wraps at midnight", () => {
    expect(addMinutesToTime({ hour: 23, minute: 55 }, 10)).toEqual({ hour: 0, minute: 5 });
  });
});
