import fc from 'fast-check';
import { cloneDeep, isObject, set } from 'lodash';
import {
  applicationArbitrary,
  productArbitrary,
  settingsArbitrary,
} from '../../builders/recordArbitraries';
import { buildApplication } from '../../builders/records';
import backup from '../../fixtures/version1/backup.json';
import { exportBackupText, importBackupText } from '../../harness/backup';
import { launchStore, restartStore } from '../../harness/store';

const backupText = JSON.stringify(backup);

/** Returns the path of every value inside `value`. */
function listPaths(value: unknown): string[][] {
  return Object.entries(isObject(value) ? value : {}).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

const replacedValueArbitrary = fc
  .tuple(fc.constantFrom(...listPaths(backup)), fc.option(fc.jsonValue(), { nil: undefined }))
  .map(([path, value]) => JSON.stringify(set(cloneDeep(backup), path, value)));

const splicedTextArbitrary = fc
  .tuple(
    fc.nat(backupText.length),
    fc.constantFrom(0, 1, 2, 40, Infinity),
    fc.string({ maxLength: 2 }),
  )
  .map(
    ([index, removedCount, insertedText]) =>
      backupText.slice(0, index) + insertedText + backupText.slice(index + removedCount),
  );

it('restores every field of every record and setting from an export', async () => {
  const property = fc.asyncProperty(
    fc.uniqueArray(applicationArbitrary, { selector: ({ id }) => id }),
    fc.uniqueArray(productArbitrary, { selector: ({ id }) => id }),
    settingsArbitrary,
    async (applications, products, settings) => {
      const text = await exportBackupText(
        await launchStore({ isFreshInstall: true, applications, products, settings }),
      );
      const newDevice = await launchStore({ isFreshInstall: true });

      await importBackupText(newDevice, Buffer.from(text, 'utf8').toString());

      const store = await restartStore(newDevice.services);
      expect(store.records.getAllRecords()).toEqual({ applications, products });
      expect(store.settings.state.getState()).toEqual(settings);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 60 });
});

it.each([
  ['a replaced value', replacedValueArbitrary],
  ['spliced text', splicedTextArbitrary],
])('imports a backup with %s either whole or not at all', async (_name, textArbitrary) => {
  const phases = new Set<string>();
  const property = fc.asyncProperty(textArbitrary, async text => {
    const device = await launchStore({ isFreshInstall: true, applications: [buildApplication()] });
    const previousValues = new Map(device.services.storage.values);

    const { phase } = await importBackupText(device, text);

    phases.add(phase);
    if (phase === 'completed') {
      const file = JSON.parse(text);
      const { applications, products } = (
        await restartStore(device.services)
      ).records.getAllRecords();
      expect(applications).toHaveLength(1 + file.applications.length);
      expect(products).toHaveLength(file.products.length);
    } else {
      expect(phase).toBe('invalid');
      expect(device.services.storage.values).toEqual(previousValues);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });

  expect(phases).toEqual(new Set(['completed', 'invalid']));
});
