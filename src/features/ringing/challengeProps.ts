import type { RingSession } from "../../models/RingSession";

export interface ChallengeProps {
  readonly session: RingSession;
  readonly onSessionChange: (session: RingSession) => void;
  readonly onSolved: () => void;
}
