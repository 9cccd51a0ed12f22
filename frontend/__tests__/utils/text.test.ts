import { assert, property, string } from 'fast-check';

import {
  collapseBlankLines,
  countCodePoints,
  getInitials,
  limitLineCount,
  limitTextEdit,
  normalizeSearchText,
  splitLinks,
  truncateAtWord,
} from '@/utils/text';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a😀')).toBe(2);
  });
});

describe('limitTextEdit', () => {
  it.each([
    ['keeps an edit that fits', 'abc', 'abcde', 'abcde'],
    ['ignores typing at the end of a full field', 'abcde', 'abcdeX', 'abcde'],
    ['ignores typing in the middle of a full field', 'abcde', 'abXcde', 'abcde'],
    ['shortens a paste in the middle', 'abc', 'aWXYZbc', 'aWXbc'],
    ['shortens a paste that replaces a selection', 'abcde', 'aWXYZde', 'aWXde'],
    ['does not split a surrogate pair', 'abcd', 'abcd😀😀', 'abcd😀'],
    ['does not split a flag', '', 'abcd🇳🇿', 'abcd'],
    ['does not split a joined emoji', '', 'abc👩‍💻', 'abc'],
  ])('%s', (_, previousText, nextText, expected) => {
    expect(limitTextEdit(previousText, nextText, 5)).toBe(expected);
  });

  it('never returns more than maxLength code points', () => {
    const text = string({ unit: 'binary' });
    assert(
      property(text, text, (previousText, insertedText) => {
        const result = limitTextEdit(previousText, insertedText + previousText, 5);
        expect(countCodePoints(result)).toBeLessThanOrEqual(5);
      }),
      { seed: 1 },
    );
  });
});

describe('getInitials', () => {
  it.each([
    ['maya okafor lund', 'MO'],
    ['  élodie  ', 'É'],
    ['“Quoted” & 99', 'Q9'],
    ['山田 太郎', '山太'],
    ['😀', ''],
  ])('returns the initials of "%s"', (text, expected) => {
    expect(getInitials(text, 2)).toBe(expected);
  });
});

describe('normalizeSearchText', () => {
  it('ignores case, accents and character width', () => {
    expect(normalizeSearchText('JOSÉ Ｃafé')).toBe('jose cafe');
  });

  it('converts the apostrophe of a phone keyboard', () => {
    expect(normalizeSearchText('Modem’s')).toBe("modem's");
  });
});

describe('splitLinks', () => {
  it('leaves the punctuation of the sentence outside a link', () => {
    expect(splitLinks('Notes (https://example.com/a?b=1).')).toEqual([
      { text: 'Notes (', isLink: false },
      { text: 'https://example.com/a?b=1', isLink: true },
      { text: ').', isLink: false },
    ]);
  });

  it('keeps balanced parentheses in a link', () => {
    const url = 'https://example.com/Serial_(podcast)';
    expect(splitLinks(`(${url})`)).toContainEqual({ text: url, isLink: true });
  });

  it.each(['javascript:alert(1)', 'afterlisten://settings', 'tel:555'])(
    'does not link %s',
    (text) => {
      expect(splitLinks(text)).toEqual([{ text, isLink: false }]);
    },
  );
});

describe('truncateAtWord', () => {
  it.each([
    ['keeps a text that fits', 'One two', 'One two'],
    ['counts a CJK character twice', '歴史の話です', '歴史の…'],
    ['drops a cut word and the punctuation before it', 'One, second', 'One…'],
    ['cuts a text without spaces between code points', '😀'.repeat(8), `${'😀'.repeat(7)}…`],
  ])('%s', (_, text, expected) => {
    expect(truncateAtWord(text, 7)).toBe(expected);
  });
});

describe('collapseBlankLines', () => {
  it('leaves one blank line of a run that includes spaces', () => {
    expect(collapseBlankLines('a\n\n \n\t\r\n\nb')).toBe('a\n\nb');
  });

  it('keeps single line breaks and indentation', () => {
    expect(collapseBlankLines('a\nb\n\n  c')).toBe('a\nb\n\n  c');
  });
});

describe('limitLineCount', () => {
  it('keeps a text within maxLineCount', () => {
    expect(limitLineCount('a\nb', 3)).toBe('a\nb');
  });

  it('joins the excess lines to the last one', () => {
    expect(limitLineCount('a\nb\n\nc\nd', 2)).toBe('a\nb c d');
  });
});
