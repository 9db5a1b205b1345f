export const SAVE_FAILED_MESSAGE = "Couldn't save. Your text is kept; try again.";
export const TITLE_REQUIRED_MESSAGE = 'Title is required';
export const END_TIME_MESSAGE = 'End time must be later than start time.';
export const END_DATE_MESSAGE = "End date can't be before the start date.";
export const UNTITLED_MEETING_TITLE = 'Untitled meeting';

/** Returns the inline message for `text` that exceeds `maxLength`, or null if it fits. */
export function getLengthError(text: string, maxLength: number): string | null {
  const excessCount = text.length - maxLength;
  if (excessCount <= 0) return null;
  const noun = excessCount === 1 ? 'character' : 'characters';
  return `${excessCount.toLocaleString('en-US')} ${noun} over the limit of ${maxLength.toLocaleString('en-US')}`;
}
