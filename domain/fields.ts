import * as z from 'zod/mini';

import {
  BUFFER_DAYS_RANGE,
  EFFORT_HOURS_RANGE,
  FOCUS_HOURS_RANGE,
  LIMITS,
  PERCENT_RANGE,
  type NumberRange,
} from '@/constants/limits';
import type { ValidationKey } from '@/locales/types';

import { hasAtMostCodePoints, normalizeText } from './text';

// Field rules shared by the forms and the backup import. Each error message is a key of `validation` in locales/.

function createTextField(maxLength: number, error: ValidationKey): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite(normalizeText),
    z.refine((text) => hasAtMostCodePoints(text, maxLength), error),
  );
}

function createNameField(maxLength: number, error: ValidationKey): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite((text) => normalizeText(text).trim()),
    z.refine((text) => hasAtMostCodePoints(text, maxLength), error),
  );
}

function createNumberField({ min, max, step }: NumberRange, error: ValidationKey): z.ZodMiniNumber<number> {
  return z
    .number(error)
    .check(z.refine((value) => value >= min && value <= max && value % step === 0, error));
}

const CANONICAL_TIMESTAMP = /^.{10}T.{12}Z$/;

/** Rewrites `2027-01-11 09:00:00+0900`, as some programs save it, to `2027-01-11T09:00:00+09:00`. */
function toExtendedFormat(text: string): string {
  return CANONICAL_TIMESTAMP.test(text) ? text : text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

export const id = z.string().check(
  z.minLength(1),
  z.refine((text) => text === normalizeText(text)),
);

export const label = createNameField(LIMITS.titleLength, 'titleTooLong');
export const title = label.check(z.minLength(1, 'titleRequired'));
export const subject = label.check(z.minLength(1, 'subjectRequired'));
export const notes = createTextField(LIMITS.notesLength, 'notesTooLong');
export const projectName = createNameField(LIMITS.projectNameLength, 'projectNameTooLong').check(
  z.minLength(1, 'projectNameRequired'),
);
export const color = z.string().check(z.regex(/^#([0-9a-f]{3}){1,2}$/i));

export const date = z.iso
  .date('dateRequired')
  .check(z.refine((value) => value >= LIMITS.minDate && value <= LIMITS.maxDate, 'dateOutOfRange'));

export const time = z.iso.time({ precision: -1 });

/** Accepts any ISO 8601 offset and outputs UTC with milliseconds, so that string comparison is chronological. */
export const timestamp = z.string().check(
  z.overwrite(toExtendedFormat),
  z.regex(/^(19|2\d)/, { abort: true }),
  z.iso.datetime({ offset: true, abort: true }),
  z.overwrite((text) => (CANONICAL_TIMESTAMP.test(text) ? text : new Date(text).toISOString())),
);

export const effortHours = createNumberField(EFFORT_HOURS_RANGE, 'effortInvalid');
export const bufferDays = createNumberField(BUFFER_DAYS_RANGE, 'bufferInvalid');
export const focusHours = createNumberField(FOCUS_HOURS_RANGE, 'focusHoursInvalid');
export const percent = createNumberField({ ...PERCENT_RANGE, step: 1 }, 'percentInvalid');
export const count = z.int32().check(z.nonnegative());
