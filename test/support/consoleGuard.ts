import { format } from "node:util";

/** react-native-modal 13 causes this warning when its first dialog opens. */
const MODAL_WARNING = "InteractionManager has been deprecated";

let allowedTexts: string[] = [];
let unexpectedMessages: string[] = [];

/** Lets the current test write warnings and errors that contain `text`. */
export function allowConsoleMessage(text: string): void {
  allowedTexts.push(text);
}

function recordMessage(...values: unknown[]): void {
  const message = format(...values);
  if (!allowedTexts.some((text) => message.includes(text))) unexpectedMessages.push(message);
}

beforeEach(() => {
  allowedTexts = [MODAL_WARNING];
  unexpectedMessages = [];
  jest.spyOn(console, "warn").mockImplementation(recordMessage);
  jest.spyOn(console, "error").mockImplementation(recordMessage);
});

// Any other warning or error, such as an update outside `act`, fails the test that caused it.
afterEach(() => expect(unexpectedMessages).toEqual([]));
