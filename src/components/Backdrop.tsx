import { Pressable, StyleSheet } from "react-native";

import { createThemedStyles } from "../theme/themes";

interface BackdropProps {
  readonly onPress: (() => void) | undefined;
}

/** The scrim behind a dialog. A screen reader skips it and uses the dialog's buttons or Back. */
export function Backdrop({ onPress }: BackdropProps) {
  const styles = useStyles();
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={styles.backdrop} />;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
}));
