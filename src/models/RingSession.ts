export const REQUIRED_TAP_COUNT = 10;
export const HOLD_DURATION_MS = 3000;
/** The fraction of the track at which a release dismisses. */
export const SLIDE_THRESHOLD = 0.85;

const TAP_BOUNCE_MS = 50;
const MIN_ADDEND = 10;
const MAX_ADDEND = 99;
const MAX_ANSWER_LENGTH = 3;

/** The progress of a challenge. That of Slide and Hold lasts only as long as the touch. */
export interface RingSession {
  readonly mathA: number;
  readonly mathB: number;
  readonly answer: string;
  readonly wrongAnswerCount: number;
  readonly tapsLeft: number;
  /** On the monotonic clock. */
  readonly lastTapMs: number;
}

/** Returns a number in [0, 1). */
type GetFraction = () => number;

export function createRingSession(getFraction: GetFraction): RingSession {
  return {
    mathA: pickAddend(getFraction),
    mathB: pickAddend(getFraction),
    answer: "",
    wrongAnswerCount: 0,
    tapsLeft: REQUIRED_TAP_COUNT,
    lastTapMs: -Infinity,
  };
}

export function appendDigit(session: RingSession, digit: string): RingSession {
  return { ...session, answer: (session.answer + digit).slice(0, MAX_ANSWER_LENGTH) };
}

export function deleteLastDigit(session: RingSession): RingSession {
  return { ...session, answer: session.answer.slice(0, -1) };
}

export function isAnswerCorrect({ mathA, mathB, answer }: RingSession): boolean {
  return Number(answer) === mathA + mathB;
}

/** Clears the answer and picks a problem that differs from the current one. */
export function rejectAnswer(session: RingSession, getFraction: GetFraction): RingSession {
  const candidate = pickAddend(getFraction, MAX_ADDEND - 1);
  return {
    ...session,
    mathA: candidate < session.mathA ? candidate : candidate + 1,
    mathB: pickAddend(getFraction),
    answer: "",
    wrongAnswerCount: session.wrongAnswerCount + 1,
  };
}

export function registerTap(session: RingSession, monotonicMs: number): RingSession {
  const isBounce = monotonicMs - session.lastTapMs <= TAP_BOUNCE_MS;
  const tapsLeft = isBounce ? session.tapsLeft : Math.max(0, session.tapsLeft - 1);
  return { ...session, tapsLeft, lastTapMs: monotonicMs };
}

function pickAddend(getFraction: GetFraction, maxAddend = MAX_ADDEND): number {
  return MIN_ADDEND + Math.floor(getFraction() * (maxAddend - MIN_ADDEND + 1));
}
