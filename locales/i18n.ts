import { createInstance } from 'i18next';

import { en } from './en';
import { ko } from './ko';

export const i18n = createInstance({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: 'en',
  // With a fallback, a Korean lookup at count 1 could resolve to the English `_one` key.
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

void i18n.init();
