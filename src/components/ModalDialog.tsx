import { useAtomValue } from "jotai";
import { useWindowDimensions } from "react-native";
import Modal from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isRingingAtom } from "../atoms/snapshotAtoms";
import { MOTION_DURATION_MS, spacing } from "../theme/spacing";
import { useWindowShape } from "../theme/useWindowShape";
import { Backdrop } from "./Backdrop";
import { DialogCard, type DialogCardProps } from "./DialogCard";

interface ModalDialogProps extends DialogCardProps {
  readonly onDismiss: () => void;
}

/** A dialog that is open while it is mounted. */
export function ModalDialog({ onDismiss, ...cardProps }: ModalDialogProps) {
  const isRinging = useAtomValue(isRingingAtom);
  const { width, height } = useWindowDimensions();
  const { isNarrow } = useWindowShape();
  const insets = useSafeAreaInsets();
  // A modal is a window of its own, which would cover the Ringing screen.
  if (isRinging) return null;

  return (
    <Modal
      isVisible
      aria-label={cardProps.title}
      animationIn="fadeIn"
      animationInTiming={MOTION_DURATION_MS}
      backdropTransitionInTiming={MOTION_DURATION_MS}
      backdropOpacity={1}
      customBackdrop={<Backdrop onPress={onDismiss} />}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      onBackButtonPress={onDismiss}
      style={{
        marginHorizontal: isNarrow ? spacing.sm : spacing.base,
        marginTop: insets.top + spacing.sm,
        marginBottom: insets.bottom + spacing.sm,
      }}
    >
      <DialogCard {...cardProps} />
    </Modal>
  );
}
