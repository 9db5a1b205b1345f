import fc from 'fast-check';

import { MAX_DATE, MIN_DATE } from '@/lib/limits';
import { recurrenceRuleSchema } from '@/lib/schemas/recurrenceRule';
import { addDays, countDaysBetween } from '@/utils/dates';

fc.configureGlobal({ seed: 20270310, numRuns: 300 });

export const dateArbitrary = fc
  .nat(countDaysBetween(MIN_DATE, MAX_DATE))
  .map((dayCount) => addDays(MIN_DATE, dayCount));

export const weekStartArbitrary = fc.constantFrom('mon', 'sun');

export const frequencyArbitrary = fc.constantFrom(...recurrenceRuleSchema.shape.frequency.options);

export const unicodeTextArbitrary = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });

export const byteArbitrary = fc.nat(255);
