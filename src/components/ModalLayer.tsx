import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { type StyleProp, useWindowDimensions, type ViewStyle } from "react-native";
import Modal from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isRingingAtom } from "../atoms/snapshotAtoms";
import { MOTION_DURATION_MS, spacing } from "../theme/spacing";
import { useWindowShape } from "../theme/useWindowShape";
import { Backdrop } from "./Backdrop";

interface ModalLayerProps {
  readonly accessibilityLabel: string;
  readonly onDismiss: () => void;
  readonly backdropOpacity?: number;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Shows `children` above the screen, inside the safe area, for as long as it is mounted. */
export function ModalLayer(props: ModalLayerProps) {
  const { accessibilityLabel, onDismiss, backdropOpacity = 1, style, children } = props;
  const isRinging = useAtomValue(isRingingAtom);
  const { width, height } = useWindowDimensions();
  const { isNarrow } = useWindowShape();
  const insets = useSafeAreaInsets();
  // A modal is a window of its own, which would cover the Ringing screen.
  if (isRinging) return null;

  const sideMargin = isNarrow ? spacing.sm : spacing.base;
  const margins = {
    marginTop: insets.top + spacing.sm,
    marginBottom: insets.bottom + spacing.sm,
    marginLeft: insets.left + sideMargin,
    marginRight: insets.right + sideMargin,
  };
  return (
    <Modal
      isVisible
      aria-label={accessibilityLabel}
      animationIn="fadeIn"
      animationInTiming={MOTION_DURATION_MS}
      backdropTransitionInTiming={MOTION_DURATION_MS}
      backdropOpacity={backdropOpacity}
      customBackdrop={<Backdrop onPress={onDismiss} />}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      onBackButtonPress={onDismiss}
      style={[margins, style]}
    >
      {children}
    </Modal>
  );
}
