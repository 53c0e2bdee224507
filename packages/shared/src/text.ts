import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;
// Control and bidirectional characters can reorder the text around them. Joiners are kept because
// emoji and several scripts need them.
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cs}\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/gu;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;
// Unicode has no decomposition for these letters.
const STROKED_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
};
const WORD_SEPARATORS = /[\s\p{P}]+/u;

export const MIN_SEARCH_LENGTH = 2;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Normalizes single-line user input for storage and display. */
export function normalizeLine(text: string): string {
  return collapseWhitespace(collapseWhitespace(text).replace(UNSAFE_CHARACTERS, '')).normalize(
    'NFC',
  );
}

/** Like `normalizeLine`, but keeps line breaks, with at most one blank line in a row. */
export function normalizeParagraphs(text: string): string {
  const lines = text.split(/\r?\n/).map(normalizeLine);
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function removeInvisibleCharacters(text: string): string {
  return collapseWhitespace(collapseWhitespace(text).replace(INVISIBLE_CHARACTERS, ''));
}

export function isBlank(text: string): boolean {
  return removeInvisibleCharacters(text) === '';
}

/** Counts grapheme clusters, excluding those that render nothing. */
export function countCharacters(text: string): number {
  return [...splitGraphemes(text)].filter((grapheme) => /^\s/.test(grapheme) || !isBlank(grapheme))
    .length;
}

/** Two names conflict if their keys are equal. Accents are significant. */
export function createUniquenessKey(text: string): string {
  // The round trip through upper case folds ß to ss and ς to σ.
  const foldedText = removeInvisibleCharacters(text)
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase();
  return collapseWhitespace(foldedText.replaceAll('ς', 'σ'));
}

/** Folds case, accents and punctuation. Name search and city matching compare these keys. */
export function createSearchKey(text: string): string {
  return createUniquenessKey(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .replace(/[øłđħæœ]/g, (letter) => STROKED_LETTERS[letter] ?? letter)
    .replace(/['’]/g, '')
    .split(WORD_SEPARATORS)
    .join(' ')
    .trim();
}

/** Lists the search key of every query that matches `text` from the start of a word. */
export function createSearchPrefixes(text: string): string[] {
  const words = createSearchKey(text).split(' ');
  const prefixes = new Set<string>();
  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    let prefix = '';
    for (const codePoint of words.slice(wordIndex).join(' ')) {
      prefix += codePoint;
      prefixes.add(prefix.trim());
    }
  }
  return [...prefixes];
}

export function isSearchable(query: string): boolean {
  return countGraphemes(normalizeLine(query)) >= MIN_SEARCH_LENGTH;
}

export function getInitials(name: string): string {
  const [firstWord = [], secondWord] = name.split(' ').map((word) => [...splitGraphemes(word)]);
  return [firstWord[0], secondWord ? secondWord[0] : firstWord[1]].join('').toUpperCase();
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatSignedNumber(value: number): string {
  return value < 0 ? `−${-value}` : `+${value}`;
}
