import type { en } from './en';

export type Language = 'ko' | 'en';

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
  uses24HourClock: boolean;
}

/** Korean has no singular forms, so it omits the `_one` keys and i18next uses the key without a suffix. */
export type Translation<Source> = {
  [Key in keyof Source as Key extends `${string}_one` ? never : Key]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};

export type ValidationKey = keyof typeof en.validation;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
