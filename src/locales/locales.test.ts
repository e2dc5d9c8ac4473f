import { LANGUAGE_CODES } from '../config/languages';
import en from './en.json';
import { loadStrings } from '.';

const flatten = (strings, path = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const english = new Map(flatten(en));
  const wanted = [...english].flatMap(([key, text]) => {
    if (key.endsWith('_one')) return [];
    if (!key.endsWith('_other')) return [[key, text]];
    const forms = pluralCategories.map((form) => key.replace(/other$/, form));
    return forms.map((form) => [form, english.get(form) ?? text]);
  });

  it('has every key, plural form and placeholder, and nothing empty', async () => {
    const strings = flatten(await loadStrings(language));
    const shape = (pairs) =>
      Object.fromEntries(pairs.map(([key, text]) => [key, placeholders(text)]));
    expect(shape(strings)).toEqual(shape(wanted));
    expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
