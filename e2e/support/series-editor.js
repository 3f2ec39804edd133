import { addDays, format, parseISO } from 'date-fns';

/** Returns the date `dayCount` days after `date`, both as YYYY-MM-DD. */
export const shiftDate = (date, dayCount) =>
  format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');

/** Sets the date or time field with this `label` through its picker. */
export async function pickDateTime(page, label, value) {
  await page.getByRole('button', { name: label }).click();
  await page.getByLabel(`${label} picker`).fill(value);
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Enters the title and a venue without a pin. */
export async function fillDetails(page, { title, venueName }) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: /^Venue,/ }).click();
  await page.getByRole('searchbox').fill(venueName);
  await page.getByRole('button', { name: `Use “${venueName}”` }).click();
}

/** Fills in the open Series editor at 19:00, saves, and waits for the Group screen. */
export async function saveSeries(page, group, { anchorDate, frequencyLabel }) {
  await fillDetails(page, { title: 'Five-a-side', venueName: 'Riverside Park' });
  await pickDateTime(page, 'First date', anchorDate);
  await pickDateTime(page, 'Start time', '19:00');
  await page.getByRole('radio', { name: frequencyLabel }).click();
  await page.getByRole('button', { name: 'Save series' }).click();
  await page.waitForURL((url) => url.pathname === `/groups/${group.id}`);
}
