import { buildSampleRecords } from '../../../dev/sampleData';
import { serializeBackup } from '../../../src/domain/backup/backup';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import type { PreviewPage } from '../PreviewPage';
import type { Scenes } from './scene';

async function openImport(app: PreviewPage) {
  await app.skipOnboarding();
  await app.openTab('Settings');
  await app.pressButtons('Import backup');
}

async function reviewSampleBackup(app: PreviewPage) {
  const exportedAt = new Date('2027-06-02T12:00Z');
  await openImport(app);
  await app.chooseFile(
    await serializeBackup(buildSampleRecords(exportedAt), DEFAULT_SETTINGS, exportedAt),
  );
  await app.expectText('What will change');
}

export const importScenes: Scenes = {
  'import-start': openImport,
  'import-progress': async app => {
    await openImport(app);
    await app.run(() =>
      window.preview.store.importer.state.setState({ phase: 'merging', progress: 0.4 }),
    );
  },
  'import-review': reviewSampleBackup,
  'import-completed': async app => {
    await reviewSampleBackup(app);
    await app.pressButtons('Import');
    await app.expectText('Backup imported');
  },
  'import-invalid': async app => {
    await openImport(app);
    await app.chooseFile('{"name":"unrelated"}');
    await app.expectText("This file isn't a valid backup");
  },
};
