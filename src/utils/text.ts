export function isBlank(text: string): boolean {
  return !/\S/.test(text);
}

/** Groups thousands without Intl, which is too slow on Android to call once per row. */
export function formatNumber(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 meeting", "1,200 meetings" */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;
}

type OptionalText = string | null | undefined | false;

/** Joins the non-empty parts of a caption. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts of an accessible name. */
export function joinNameParts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}

/** Cuts `text` to at most `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** Breaks `text` only at spaces. The last line takes all the remaining words. */
export function wrapWords(text: string, lineLength: number, maxLineCount: number): string[] {
  const [firstWord = '', ...words] = collapseWhitespace(text).split(' ');
  const lines = [firstWord];
  for (const word of words) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (extendedLine.length <= lineLength || lines.length === maxLineCount)
      lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}
