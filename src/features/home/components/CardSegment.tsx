import { memo } from "react";
import Animated, {
  type CSSAnimationProperties,
  FadeOut,
  useReducedMotion,
} from "react-native-reanimated";

import { MOTION_DURATION_MS, radius, spacing } from "../../../theme/spacing";
import { createThemedStyles } from "../../../theme/themes";
import type { HomeItem } from "../homeItems";
import { AlarmRow } from "./AlarmRow";
import { EmptyGroupRow } from "./EmptyGroupRow";
import { GroupRow } from "./GroupRow";

interface CardSegmentProps extends HomeItem {
  readonly isEntering: boolean;
}

const FADE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: MOTION_DURATION_MS,
};
const EXITING = FadeOut.duration(MOTION_DURATION_MS);

export const CardSegment = memo(function CardSegmentView(props: CardSegmentProps) {
  const { type, id, isLast, isEntering } = props;
  const isMotionReduced = useReducedMotion();
  const styles = useStyles();
  return (
    <Animated.View
      exiting={EXITING}
      style={[
        styles.segment,
        type === "group" ? styles.first : styles.divided,
        isLast && styles.last,
        isEntering && !isMotionReduced && FADE_IN,
      ]}
    >
      {type === "group" && <GroupRow groupId={id} />}
      {type === "alarm" && <AlarmRow alarmId={id} />}
      {type === "emptyGroup" && <EmptyGroupRow groupId={id} />}
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  segment: { backgroundColor: colors.surface, overflow: "hidden" },
  first: {
    marginTop: spacing.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
