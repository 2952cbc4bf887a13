import { parseGroupName } from "../../src/models/Group";
import { buildGroup } from "../builders/buildGroup";

describe("parseGroupName", () => {
  test.each([
    ["surrounding spaces", "  Work ", "Work"],
    ["no-break and ideographic spaces", "\u00A0Late\u3000shift\u00A0", "Late shift"],
    ["line breaks and tabs", "Late\r\n\tshift", "Late shift"],
    ["a NUL character", "Late\0shift", "Late shift"],
    ["an unpaired surrogate", "Work\uD83D", "Work"],
    ["a decomposed accent", "E\u0301cole", "École"],
  ])("normalizes %s", (_description, input, expected) => {
    expect(parseGroupName(input, [])).toBe(expected);
  });

  test.each([
    ["nothing", ""],
    ["spaces", "   "],
    ["zero-width spaces", "\u200B\uFEFF\u2060"],
    ["direction marks and joiners", "\u200E \u200D"],
    ["a Hangul filler", "\u3164"],
  ])("rejects a name made of %s", (_description, input) => {
    expect(() => parseGroupName(input, [])).toThrow(
      expect.objectContaining({ code: "nameRequired" }),
    );
  });

  test("keeps the joiners of an emoji sequence", () => {
    expect(parseGroupName("👩\u200D⚕\uFE0F", [])).toBe("👩\u200D⚕\uFE0F");
  });

  test("accepts 30 code points that take 60 code units", () => {
    expect(parseGroupName("😴".repeat(30), [])).toBe("😴".repeat(30));
  });

  test("rejects 31 code points", () => {
    expect(() => parseGroupName("a".repeat(31), [])).toThrow(
      expect.objectContaining({ code: "nameTooLong" }),
    );
  });

  test.each([
    ["work", "Work"],
    ["ÉCOLE", "École"],
    ["E\u0301cole", "École"],
    ["STRASSE", "Straße"],
    ["STRAẞE", "Straße"],
    ["ΟΔΟΣ", "οδος"],
    ["Ｗｏｒｋ", "Work"],
    [" late   shift ", "Late shift"],
  ])("rejects '%s' when '%s' exists", (input, name) => {
    expect(() => parseGroupName(input, [buildGroup({ name })])).toThrow(
      expect.objectContaining({ code: "nameUsed" }),
    );
  });

  test("accepts a name that differs by an accent", () => {
    expect(parseGroupName("Ecole", [buildGroup({ name: "École" })])).toBe("Ecole");
  });
});
