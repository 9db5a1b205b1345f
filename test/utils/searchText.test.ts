import fc from 'fast-check';

import { normalizeSearchText, parseSearchTerms } from '@/utils/searchText';
import { buildSnippet, splitByMatches } from '@/utils/snippets';

import { unicodeTextArbitrary } from '../support/arbitraries';

test.each([
  ['Straße', 'STRASSE'],
  ['Łódź Søren', 'lodz soren'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΟΣ', 'οδός'],
  ['ＡＢＣ ｶｲｷﾞ', 'abc カイギ'],
  ['회의'.normalize('NFD'), '회의'],
  ['Mina’s', "mina's"],
])('"%s" and "%s" normalize alike', (first, second) => {
  expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
});

test.each([
  ['Große Übergabe im Cafe\u0301', 'cafe uber', ['Über', 'Cafe\u0301']],
  ['来週の予算会議', '予算', ['予算']],
  ['Launch, then launch again', 'launch', ['Launch', 'launch']],
])('in "%s", "%s" highlights %j', (text, query, expectedMatches) => {
  const parts = splitByMatches(text, parseSearchTerms(query));

  expect(parts.filter((part) => part.isMatch).map((part) => part.text)).toEqual(expectedMatches);
});

test('highlighting never changes the text', () => {
  fc.assert(
    fc.property(unicodeTextArbitrary, unicodeTextArbitrary, (prefix, suffix) => {
      const text = `${prefix} match ${suffix}`;

      expect(
        splitByMatches(text, ['match'])
          .map((part) => part.text)
          .join(''),
      ).toBe(text);
    }),
  );
});

test('a snippet starts at a whole word shortly before the match', () => {
  const text = 'Two partners said that they would rather wait for a full\nlaunch than join a pilot';

  expect(buildSnippet(text, ['launch'])).toBe(
    '…would rather wait for a full launch than join a pilot',
  );
});
