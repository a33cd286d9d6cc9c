import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from '../locales';

const FALLBACK = { languageCode: 'en', languageTag: 'en-GB' };

/** The first of the phone's languages that the app speaks. */
export const pickLocale = (locales) =>
  locales.find(({ languageCode }) => languageCode in resources) ?? FALLBACK;

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: pickLocale(getLocales()).languageTag,
  fallbackLng: FALLBACK.languageCode,
  defaultNS: 'kit',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The tag to give to Intl, which keeps the phone's region: en-GB and en-US write dates differently. */
export const formatLocale = () => i18n.language;
