import type { ReactElement } from "react";

import type { DismissMethod } from "../../../models/Alarm";
import type { ChallengeProps } from "../challengeProps";
import { HoldChallenge } from "./HoldChallenge";
import { MathChallenge } from "./MathChallenge";
import { SlideChallenge } from "./SlideChallenge";
import { TapChallenge } from "./TapChallenge";

interface MethodChallengeProps extends ChallengeProps {
  readonly dismissMethod: DismissMethod;
}

export function Challenge({ dismissMethod, ...props }: MethodChallengeProps): ReactElement {
  switch (dismissMethod) {
    case "slide":
      return <SlideChallenge onSolved={props.onSolved} />;
    case "math":
      return <MathChallenge {...props} />;
    case "tap":
      return <TapChallenge {...props} />;
    case "hold":
      return <HoldChallenge onSolved={props.onSolved} />;
  }
}
