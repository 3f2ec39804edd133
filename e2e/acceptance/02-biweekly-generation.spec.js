import { addDays, format, nextTuesday } from 'date-fns';

import { expect, test } from '../support/fixtures.js';
import { saveSeries } from '../support/series-editor.js';

test('a biweekly series has 4 occurrences, 14 days apart, at 19:00', async ({ api, openApp }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  // Starting from tomorrow keeps the anchor in the future in every time zone.
  const anchor = nextTuesday(addDays(new Date(), 1));
  const page = await openApp(admin, `/groups/${group.id}/series/new`);

  await saveSeries(page, group, {
    anchorDate: format(anchor, 'yyyy-MM-dd'),
    frequencyLabel: 'Every 2 weeks',
  });

  await expect(
    page.getByText('Five-a-side', { exact: true }).filter({ visible: true }),
  ).toHaveCount(4);
  const occurrences = await api.listOccurrences(admin, group);
  expect(occurrences.map((occurrence) => occurrence.localStartsAt)).toEqual(
    [0, 14, 28, 42].map(
      (dayCount) => `${format(addDays(anchor, dayCount), 'yyyy-MM-dd')}T19:00:00`,
    ),
  );
});
