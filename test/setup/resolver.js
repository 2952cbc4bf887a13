const resolveWithWorklets = require("react-native-worklets/jest/resolver");

/** Resolves ReanimatedSwipeable through its `react-native` package field, as Metro does. */
module.exports = function resolveModule(request, options) {
  if (request !== "react-native-gesture-handler/ReanimatedSwipeable") {
    return resolveWithWorklets(request, options);
  }
  return resolveWithWorklets(request, {
    ...options,
    packageFilter: (manifest) => ({ ...manifest, main: manifest["react-native"] }),
  });
};
