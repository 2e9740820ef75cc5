import { isPlainObject } from 'lodash';
import { parseBackup } from '../../../src/domain/backup/parseBackup';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { buildApplication, buildProduct } from '../../builders/records';
import backup from '../../fixtures/version1/backup.json';
import { buildBackupText } from '../../harness/backup';

const cleanText = JSON.stringify(backup, null, 2);

function serializeWithObjects(transformObject: (value: object) => object) {
  return JSON.stringify(backup, (_key, value) =>
    isPlainObject(value) ? transformObject(value) : value,
  );
}

it.each([
  ['a byte order mark', `\uFEFF${cleanText}`],
  ['CRLF line endings', `${cleanText}\n`.replaceAll('\n', '\r\n')],
  [
    'another key order',
    serializeWithObjects(value => Object.fromEntries(Object.entries(value).reverse())),
  ],
  ['unknown keys', serializeWithObjects(value => ({ ...value, comment: 'checked' }))],
  ['upper-case UUIDs', cleanText.replace(/"[\da-f-]{36}"/g, id => id.toUpperCase())],
  ['escaped non-ASCII characters', cleanText.replaceAll('è', '\\u00e8')],
])('reads a file with %s like a clean file', async (_name, text) => {
  expect(text).not.toBe(cleanText);
  expect(await parseBackup(text)).toEqual(backup);
});

it.each([
  ['random JSON', '{"name":"shopping","items":[1,2]}', 'notBackup'],
  ['JSON of another app that has a version', '{"version":3}', 'notBackup'],
  ['null', 'null', 'notBackup'],
  ['an empty file', '', 'notJson'],
  ['a truncated file', cleanText.slice(0, -20), 'notJson'],
  ['a CSV export', 'Date,Time\r\n2027-06-15,08:05', 'notJson'],
  ['a file saved as Latin-1', Buffer.from(cleanText, 'latin1').toString(), 'notText'],
  ['a file saved as UTF-16', Buffer.from(`\uFEFF${cleanText}`, 'utf16le').toString(), 'notText'],
])('rejects %s and names the cause', async (_name, text, code) => {
  await expect(parseBackup(text)).rejects.toMatchObject({ reason: { code } });
});

it('rejects version 2 as a newer version', async () => {
  await expect(parseBackup(buildBackupText({ version: 2 }))).rejects.toMatchObject({
    reason: { code: 'newerVersion', version: 2 },
  });
});

it('names the version as the cause when it is text', async () => {
  await expect(parseBackup(buildBackupText({ version: '1' }))).rejects.toMatchObject({
    reason: { code: 'invalidField', field: 'version' },
  });
});

it.each([
  ['id', '42'],
  ['appliedAt', '2027-06-15T10:00:00'],
  ['appliedAt', '2027-02-30T10:00:00Z'],
  ['updatedAt', 1813050000000],
  ['spf', 101],
  ['spf', '50'],
  ['areas', ['feet']],
  ['source', 'email'],
  ['deleted', undefined],
])('rejects an application whose %s is %j, with its number', async (field, value) => {
  const applications = [buildApplication(), { ...buildApplication(), [field]: value }];

  await expect(parseBackup(buildBackupText({ applications }))).rejects.toMatchObject({
    reason: { code: 'invalidApplication', recordNumber: 2, field },
  });
});

it('rejects a product with a blank name', async () => {
  const text = buildBackupText({ products: [buildProduct({ name: ' ' })] });

  await expect(parseBackup(text)).rejects.toMatchObject({
    reason: { code: 'invalidProduct', recordNumber: 1, field: 'name' },
  });
});

it.each([
  ['dailyTime', '8:00'],
  ['reapplyIntervalMin', 29],
  ['snoozeMin', 61],
  ['windowEnd', '09:00'],
])('rejects settings whose %s is %j', async (field, value) => {
  const text = buildBackupText({ settings: { ...DEFAULT_SETTINGS, [field]: value } });

  await expect(parseBackup(text)).rejects.toMatchObject({
    reason: { code: 'invalidField', field: `settings.${field}` },
  });
});

it('drops the note of a tombstone', async () => {
  const applications = [buildApplication({ deleted: true, note: 'Private' })];

  const parsed = await parseBackup(buildBackupText({ applications }));

  expect(parsed.applications).toMatchObject([{ deleted: true, note: '' }]);
});
