import { selectLanguage } from '.';
import { de } from './locales/de';
import { en } from './locales/en';

function flattenTexts(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listKeys(resources: object) {
  return flattenTexts(resources)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(resources: object) {
  // A singular form may spell its count as a word, so `count` is not compared.
  const placeholderPattern = /(?<={{)(?!count\b)\w+/g;
  return Object.fromEntries(
    flattenTexts(resources).map(([key, text]) => [key, new Set(text.match(placeholderPattern))]),
  );
}

test('German and English define the same keys', () => {
  expect(listKeys(de)).toEqual(listKeys(en));
});

test('German and English texts use the same placeholders', () => {
  expect(getPlaceholdersByKey(de)).toEqual(getPlaceholdersByKey(en));
});

test('no text is empty', () => {
  expect(flattenTexts({ de, en }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('the first supported device language is selected', () => {
  const locales = [{ languageCode: 'tr' }, { languageCode: 'de' }, { languageCode: 'en' }];

  expect(selectLanguage(locales)).toBe('de');
});

test('English is selected when no device language is supported', () => {
  expect(selectLanguage([{ languageCode: 'tr' }])).toBe('en');
});
