import { i18n } from '../../src/i18n';

test.each(['ليلى حداد', 'נועה לוי'])('isolates the interpolated name %s', (name) => {
  expect(i18n.t('members:ownName', { name })).toBe(`\u200E\u2068${name}\u2069 (you)`);
});

test('interpolates a left-to-right name unchanged', () => {
  expect(i18n.t('members:ownName', { name: 'Tom & <Jo>' })).toBe('Tom & <Jo> (you)');
});
