import { fireEvent, screen } from "@testing-library/react-native";

import { actAndSettle } from "./time";

export type UiElement = ReturnType<typeof screen.getByRole>;
export type Name = string | RegExp;

export function getButton(name: Name): UiElement {
  return screen.getByRole("button", { name });
}

export function queryButton(name: Name): UiElement | null {
  return screen.queryByRole("button", { name });
}

export function getSwitch(name: Name): UiElement {
  return screen.getByRole("switch", { name });
}

export function queryHeading(name: Name): UiElement | null {
  return screen.queryByRole("heading", { name });
}

/** Returns the inline error of a form. */
export function queryAlert(): UiElement | null {
  return screen.queryByRole("alert");
}

export function pressElement(element: UiElement): Promise<void> {
  return actAndSettle(() => fireEvent.press(element));
}

export function pressButton(name: Name): Promise<void> {
  return pressElement(getButton(name));
}

/** The second press arrives before any command of the first has settled. */
export function doublePressButton(name: Name): Promise<void> {
  const button = getButton(name);
  return actAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function longPressButton(name: Name): Promise<void> {
  const button = getButton(name);
  return actAndSettle(() => fireEvent(button, "longPress"));
}

export function pressSwitch(name: Name): Promise<void> {
  return pressElement(getSwitch(name));
}

export function pressRadio(name: Name): Promise<void> {
  return pressElement(screen.getByRole("radio", { name }));
}

export function pressCheckbox(name: Name): Promise<void> {
  return pressElement(screen.getByRole("checkbox", { name }));
}

/** Replaces the text of the field named `label`. */
export function enterText(label: string, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  return actAndSettle(() => fireEvent.changeText(field, text));
}

/** Performs a screen reader's action. Throws unless `element` offers it by that name or label. */
export function performAccessibilityAction(element: UiElement, action: string): Promise<void> {
  const actions: { name: string; label?: string }[] = element.props.accessibilityActions ?? [];
  const actionName = actions.find(({ name, label = name }) => label === action)?.name;
  if (actionName === undefined) throw new Error(`element has no accessibility action "${action}"`);
  return actAndSettle(() =>
    fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } }),
  );
}

export function setSliderValue(label: string, value: number): Promise<void> {
  const slider = screen.getByLabelText(label);
  return actAndSettle(() => fireEvent(slider, "change", { nativeEvent: { value } }));
}
