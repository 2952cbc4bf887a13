import {
  appendDigit,
  createRingSession,
  deleteLastDigit,
  isAnswerCorrect,
  registerTap,
  rejectAnswer,
  type RingSession,
} from "../../src/models/RingSession";

const MAX_FRACTION = 1 - Number.EPSILON;

function buildSession(overrides: Partial<RingSession> = {}): RingSession {
  return { ...createRingSession(() => 0), mathA: 47, mathB: 38, ...overrides };
}

describe("createRingSession", () => {
  it.each([
    [0, 10],
    [MAX_FRACTION, 99],
  ])("maps the random fraction %d to the addend %d", (fraction, addend) => {
    expect(createRingSession(() => fraction)).toMatchObject({ mathA: addend, mathB: addend });
  });

  it("starts with 10 taps left and no answer", () => {
    expect(createRingSession(() => 0)).toMatchObject({ tapsLeft: 10, answer: "" });
  });
});

describe("the answer", () => {
  it("gains a digit at its end", () => {
    expect(appendDigit(buildSession({ answer: "12" }), "3").answer).toBe("123");
  });

  it("ignores a fourth digit", () => {
    expect(appendDigit(buildSession({ answer: "123" }), "4").answer).toBe("123");
  });

  it("loses its last digit on backspace", () => {
    expect(deleteLastDigit(buildSession({ answer: "123" })).answer).toBe("12");
  });

  it("is correct if it is the exact sum", () => {
    expect(isAnswerCorrect(buildSession({ answer: "85" }))).toBe(true);
  });

  it.each(["84", "86", "850", ""])('is incorrect if it is "%s"', (answer) => {
    expect(isAnswerCorrect(buildSession({ answer }))).toBe(false);
  });
});

describe("rejectAnswer", () => {
  it("clears the answer and counts it as wrong", () => {
    const session = rejectAnswer(buildSession({ answer: "84" }), () => 0);
    expect(session).toMatchObject({ answer: "", wrongAnswerCount: 1 });
  });

  it.each([
    [0, 11],
    [MAX_FRACTION, 98],
  ])("picks another problem in range when the fraction %d repeats", (fraction, mathA) => {
    const session = createRingSession(() => fraction);
    expect(rejectAnswer(session, () => fraction).mathA).toBe(mathA);
  });

  it("picks no addend above 99", () => {
    const session = rejectAnswer(buildSession(), () => MAX_FRACTION);
    expect(session).toMatchObject({ mathA: 99, mathB: 99 });
  });
});

describe("registerTap", () => {
  it.each([
    { tapTimesMs: [0], tapsLeft: 9, behaviour: "counts a first tap at time 0" },
    { tapTimesMs: [0, 50], tapsLeft: 9, behaviour: "ignores a tap 50 ms after the previous one" },
    { tapTimesMs: [0, 51], tapsLeft: 8, behaviour: "counts a tap 51 ms after the previous one" },
    { tapTimesMs: [0, 40, 80], tapsLeft: 9, behaviour: "measures from an ignored tap too" },
  ])("$behaviour", ({ tapTimesMs, tapsLeft }) => {
    expect(tapTimesMs.reduce(registerTap, buildSession()).tapsLeft).toBe(tapsLeft);
  });

  it("never counts below 0", () => {
    expect(registerTap(buildSession({ tapsLeft: 0 }), 1000).tapsLeft).toBe(0);
  });
});
