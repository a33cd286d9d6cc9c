import { readFileSync } from 'node:fs';
import { assertAccessible, assertFits, photograph, see } from './screen.js';

export const PHONES = [
  { locale: 'en-GB', width: 320, height: 640 },
  { locale: 'fr-FR', width: 320, height: 640 },
  { locale: 'nl-NL', width: 320, height: 640 },
];

export const wordsOf = (locale, namespace) =>
  JSON.parse(
    readFileSync(
      new URL(`../../frontend/locales/${locale.slice(0, 2)}/${namespace}.json`, import.meta.url),
    ),
  );

/** Gives `inspect(page, screen, words)`, which waits for `words` and then checks that screen. */
export const inspectorFor = (phone) => async (page, screen, words) => {
  await see(page, words);
  await page.evaluate(() => document.fonts.ready);
  await photograph(page, `${phone.locale}-${phone.width}-${screen}`);
  await assertFits(page);
  // The markup is the same in every language.
  if (phone.locale === 'en-GB' && phone.width === 320) await assertAccessible(page);
};
