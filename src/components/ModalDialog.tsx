import { DialogCard, type DialogCardProps } from "./DialogCard";
import { ModalLayer } from "./ModalLayer";

interface ModalDialogProps extends DialogCardProps {
  readonly onDismiss: () => void;
}

/** A dialog that is open while it is mounted. */
export function ModalDialog({ onDismiss, ...cardProps }: ModalDialogProps) {
  return (
    <ModalLayer accessibilityLabel={cardProps.title} onDismiss={onDismiss}>
      <DialogCard {...cardProps} />
    </ModalLayer>
  );
}
