import { z } from 'zod';
import { NICKNAME_MAX_CHARACTERS, NICKNAME_MIN_CHARACTERS } from '../limits.js';
import { isReservedNickname, tidyNickname } from '../nicknames.js';
import { countCharacters } from '../text.js';
import { country, text } from './base.js';
import { contactProblem } from './messaging.js';

export const email = z
  .string('email_invalid')
  .trim()
  .toLowerCase()
  .max(254, { error: 'email_invalid', abort: true })
  .regex(z.regexes.html5Email, 'email_invalid')
  .regex(/@.+\../, 'email_invalid');

const code = z
  .string('code_format')
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'code_format');

function nicknameProblem(value) {
  const contact = contactProblem(value);
  if (contact) return contact;
  const length = countCharacters(value);
  if (length < NICKNAME_MIN_CHARACTERS || length > NICKNAME_MAX_CHARACTERS) {
    return 'nickname_length';
  }
  return isReservedNickname(value) ? 'nickname_reserved' : null;
}

// Room beyond the real limit lets a long contact be refused as a contact.
export const nickname = text(NICKNAME_MAX_CHARACTERS * 4, 'nickname_length')
  .overwrite(tidyNickname)
  .transform((value, context) => {
    const problem = value && nicknameProblem(value);
    if (problem) context.issues.push({ code: 'custom', message: problem, input: value });
    return value || null;
  })
  .nullish();

export const codeRequest = z.object({ email });
export const codeAnswer = z.object({ email, code });
export const refreshTokenBody = z.object({ refreshToken: z.string().max(200) });

export const profileChange = z
  .object({
    nickname,
    country,
    notifyMessages: z.boolean(),
    notifyReminders: z.boolean(),
    emailWhenUnread: z.boolean(),
  })
  .partial();

export const device = z.object({
  pushToken: text(200).min(1, 'required'),
  platform: z.enum(['ios', 'android', 'web']),
});
