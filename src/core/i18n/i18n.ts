import { createInstance } from "i18next";

import { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// With inline resources and `initAsync` off, initialization completes before `init` returns.
void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native does not parse text as HTML; notifications escape their own text.
  interpolation: { escapeValue: false },
});
