// renderApp imports this file, so that tests which render nothing do not load the UI libraries.
import { setUpTests } from "react-native-reanimated";

setUpTests();

beforeEach(() => {
  // Microtasks and immediates stay real, because gestures and worklets are dispatched with them.
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});
