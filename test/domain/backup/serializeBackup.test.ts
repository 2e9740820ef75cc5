import { serializeBackup } from '../../../src/domain/backup/backup';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { buildApplication } from '../../builders/records';

it.each([0, 500, 1001])('writes one JSON object with all of %i applications', async count => {
  const applications = Array.from({ length: count }, () => buildApplication());

  const text = serializeBackup(
    { applications, products: [] },
    DEFAULT_SETTINGS,
    new Date('2027-06-15T10:00Z'),
  );
  await jest.runAllTimersAsync();

  expect(JSON.parse(await text)).toEqual({
    version: 1,
    exportedAt: '2027-06-15T10:00:00.000Z',
    applications,
    products: [],
    settings: DEFAULT_SETTINGS,
  });
});
