import { createI18n } from '../../../shared/i18n';
import { getSpokenCode } from './code-speech.util';

const translateToEnglish = createI18n('en').t;
const translateToSpanish = createI18n('es').t;

it('spells "#0482*" in English', () => {
  expect(getSpokenCode('#0482*', translateToEnglish)).toBe(
    'pound, 0, 4, 8, 2, star',
  );
});

it('spells "#0482*" in Spanish', () => {
  expect(getSpokenCode('#0482*', translateToSpanish)).toBe(
    'numeral, 0, 4, 8, 2, asterisco',
  );
});

it.each([
  ['KEY 12', 'KEY, 1, 2'],
  ['12 or 34', '1, 2, or, 3, 4'],
  ['Portón5', 'Portón, 5'],
  ["don't ring", "don't, ring"],
])('keeps the words of %p', (code, expectedText) => {
  expect(getSpokenCode(code, translateToEnglish)).toBe(expectedText);
});

it('spells a run of letters that has no vowel', () => {
  expect(getSpokenCode('BX-7', translateToEnglish)).toBe('B, X, dash, 7');
});

it('omits separators', () => {
  expect(getSpokenCode('1, 2; (3)', translateToEnglish)).toBe('1, 2, 3');
});
