import { screen } from "@testing-library/react-native";

import type { UiElement } from "./controls";

export const SAVE_FAILED = "Couldn’t save that. Nothing was changed.";

/** The toast is a status region, which a query by role cannot find: it takes no focus itself. */
export function queryToast(message: string | RegExp): UiElement | null {
  const text = screen.queryByText(message);
  let container = text;
  while (container && container.props.role !== "status") container = container.parent;
  return container && text;
}
