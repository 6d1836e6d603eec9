import type { TFunction } from 'i18next';

const SYMBOL_NAMES = [
  { symbol: '#', key: 'alert.symbol.pound' },
  { symbol: '*', key: 'alert.symbol.star' },
  { symbol: '-', key: 'alert.symbol.dash' },
  { symbol: '+', key: 'alert.symbol.plus' },
  { symbol: '/', key: 'alert.symbol.slash' },
  { symbol: '.', key: 'alert.symbol.dot' },
  { symbol: '@', key: 'alert.symbol.at' },
  { symbol: '!', key: 'alert.symbol.exclamationMark' },
  { symbol: '?', key: 'alert.symbol.questionMark' },
  { symbol: '_', key: 'alert.symbol.underscore' },
] as const;

// A run of letters, or any single character other than a separator.
const TOKEN_PATTERN = /\p{L}+(?:['’]\p{L}+)*|[^\s,;:()]/gu;
const VOWEL_PATTERN = /[aeiouyáéíóúü]/i;

/** "#0482*" becomes "pound, 0, 4, 8, 2, star". A run of letters with a vowel stays a word. */
export function getSpokenCode(code: string, t: TFunction): string {
  const tokens = code.match(TOKEN_PATTERN) ?? [];
  return tokens
    .flatMap(token => (VOWEL_PATTERN.test(token) ? token : Array.from(token)))
    .map(token => {
      const name = SYMBOL_NAMES.find(({ symbol }) => symbol === token);
      return name ? t(name.key) : token;
    })
    .join(', ');
}
