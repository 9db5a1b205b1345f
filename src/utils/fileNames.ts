import { collapseWhitespace } from './text';

/** Leaves room for a date and an extension within the 255 bytes of a file name. */
const MAX_TITLE_BYTE_COUNT = 200;

/** Reserved by a file system or in a URI, or invisible. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;

function limitByteCount(text: string): string {
  const encoder = new TextEncoder();
  const characters = [...text];
  // iOS stores names decomposed, which takes up to nine bytes for one Korean syllable.
  while (encoder.encode(characters.join('').normalize('NFD')).length > MAX_TITLE_BYTE_COUNT)
    characters.pop();
  return characters.join('');
}

/** "2027-03-10 Q2 roadmap review.pdf" */
export function buildMeetingFileName(date: string, title: string): string {
  const safeTitle = limitByteCount(
    collapseWhitespace(title.replace(UNSAFE_CHARACTERS, ' ')),
  ).replace(/[.\s]+$/, '');
  return `${date} ${safeTitle || 'Meeting'}.pdf`;
}
