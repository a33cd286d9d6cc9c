import * as en from './en';
import * as fr from './fr';
import * as nl from './nl';

export const resources = { en: { ...en }, fr: { ...fr }, nl: { ...nl } };
