import { z } from 'zod';
import { EARLIEST_DATE, LATEST_DATE } from '../dates.js';
import { DOCUMENT_TYPES } from '../documents.js';
import { EXPENSE_CATEGORIES } from '../expenses.js';
import { EXPENSE_NOTE_MAX_CHARACTERS, ODOMETER_MAX_KM, TITLE_MAX_CHARACTERS } from '../limits.js';
import { amountIsInRange, isCurrency } from '../money.js';
import { LEAD_DAYS, REMINDER_TYPES } from '../reminders.js';
import { isBlank } from '../text.js';
import { clientId, id, optionalText, pageQuery, text } from './base.js';

export const calendarDate = z.iso
  .date('date_invalid')
  .refine((date) => date >= EARLIEST_DATE && date <= LATEST_DATE, 'date_invalid');

// A change is checked twice: its own fields here, then the record as changed against the new* rules.

const reminderFields = z.object({
  vehicleId: id.nullish(),
  type: z.enum(REMINDER_TYPES),
  title: optionalText(TITLE_MAX_CHARACTERS),
  dueDate: calendarDate,
  leadDays: z.literal(LEAD_DAYS, 'lead_days_invalid'),
});

export const reminderChange = reminderFields.partial();
export const newReminder = reminderFields
  .extend({ clientId })
  .refine(({ type, title }) => type !== 'custom' || !isBlank(title ?? ''), {
    error: 'required',
    path: ['title'],
  })
  .refine(({ type, vehicleId }) => type === 'licence' || vehicleId, {
    error: 'reminder_needs_vehicle',
    path: ['vehicleId'],
  });
export const renewal = reminderChange.extend({ clientId, dueDate: calendarDate });
export const reminderQuery = pageQuery.extend({ vehicleId: id.optional() });

const readingFields = z.object({
  date: calendarDate,
  odometerKm: z
    .int('odometer_invalid')
    .min(0, 'odometer_invalid')
    .max(ODOMETER_MAX_KM, 'odometer_invalid'),
});

export const readingChange = readingFields.partial();
export const newReading = readingFields.extend({ clientId });

const expenseFields = z.object({
  date: calendarDate,
  category: z.enum(EXPENSE_CATEGORIES),
  amountMinor: z
    .int('amount_invalid')
    .meta({ description: 'In the minor unit of the currency: cents for EUR, yen for JPY' }),
  currency: z
    .string('currency_unknown')
    .trim()
    .toUpperCase()
    .refine(isCurrency, 'currency_unknown')
    .meta({ description: 'An ISO 4217 code' }),
  note: optionalText(EXPENSE_NOTE_MAX_CHARACTERS),
});

export const expenseChange = expenseFields.partial();
export const newExpense = expenseFields
  .extend({ clientId })
  .refine(({ amountMinor, currency }) => amountIsInRange(amountMinor, currency), {
    error: 'amount_range',
    path: ['amountMinor'],
  });

export const newDocument = z.object({
  clientId,
  title: text(TITLE_MAX_CHARACTERS).refine((title) => !isBlank(title), 'required'),
  type: z.enum(DOCUMENT_TYPES),
});
