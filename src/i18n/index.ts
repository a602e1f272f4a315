import { createInstance } from 'i18next';
import { translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'es',
  resources: { es: { translation } },
  initAsync: false,
  // React Native renders no HTML, and the PDF builder does its own escaping.
  interpolation: { escapeValue: false },
});

/** For code outside components. */
export const t = i18n.t;
