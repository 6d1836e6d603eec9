import { en } from './locales/en';
import { es } from './locales/es';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getKeys(texts) {
  return flattenTexts(texts)
    .map(([key]) => key)
    .sort();
}

/** Skips singular forms, which may spell out the count. */
function getPlaceholders(texts) {
  return flattenTexts(texts)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) =>
      (text.match(/{{.+?}}/g) ?? []).map(
        placeholder => `${key} ${placeholder}`,
      ),
    )
    .sort();
}

it('has the same keys in English and Spanish', () => {
  expect(getKeys(es)).toEqual(getKeys(en));
});

it('has the same placeholders in English and Spanish', () => {
  expect(getPlaceholders(es)).toEqual(getPlaceholders(en));
});
