import { createI18n, resolveLanguage } from '../../src/i18n';
import en from '../../src/i18n/locales/en.json';
import es from '../../src/i18n/locales/es.json';
import fr from '../../src/i18n/locales/fr.json';

/** Returns each key with its variables. English has no `many` plural. */
function listSignatures(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${prefix}${key.replace('_many', '_other')} ${(
          value.match(/{{.*?}}/g) ?? []
        ).sort()}`
      : listSignatures(value, `${prefix}${key}.`),
  );
}

it.each([
  ['es', es],
  ['fr', fr],
])('%s has the keys and variables of English', (_language, translations) => {
  expect(new Set(listSignatures(translations))).toEqual(
    new Set(listSignatures(en)),
  );
});

it.each([
  ['es', 0, 'aprobados'],
  ['es', 1, 'aprobado'],
  ['fr', 0, 'accepté'],
  ['fr', 2, 'acceptés'],
  ['fr', 1_000_000, 'acceptés'],
])('uses the %s plural for %i: %s', (language, count, expected) => {
  expect(createI18n(language).t('check.passed', { count })).toBe(expected);
});

it.each([
  ['system', ['fr-CA', 'en-US'], 'fr'],
  ['system', ['de-DE', 'es-419'], 'es'],
  ['system', ['de-DE'], 'en'],
  ['es', ['fr-CA'], 'es'],
])(
  'resolves the setting %s on a phone with %j to %s',
  (setting, deviceTags, expected) => {
    expect(resolveLanguage(setting, deviceTags)).toBe(expected);
  },
);
