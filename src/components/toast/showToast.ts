import Toast from "react-native-toast-message";

export interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
}

export interface ToastContent {
  readonly message: string;
  readonly actions: readonly ToastAction[];
}

const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTIONS_MS = 8000;

/** Replaces the visible toast. */
export function showToast(message: string, actions: readonly ToastAction[] = []): void {
  const props: ToastContent = { message, actions };
  Toast.show({
    type: "snackbar",
    props,
    visibilityTime: actions.length > 0 ? VISIBILITY_WITH_ACTIONS_MS : VISIBILITY_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
