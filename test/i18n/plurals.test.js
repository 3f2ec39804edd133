const { PluralRules } = Intl;

afterEach(() => {
  Intl.PluralRules = PluralRules;
});

test.each([
  [1, 'In 1 day'],
  [2, 'In 2 days'],
])('selects the plural form for %i without Intl.PluralRules', (count, expected) => {
  delete Intl.PluralRules;
  jest.resetModules();
  const { i18n } = require('../../src/i18n');

  expect(i18n.t('dates.inDays', { count })).toBe(expected);
});
