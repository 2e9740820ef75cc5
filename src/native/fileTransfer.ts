import {
  copyFile,
  mkdir,
  pickFile,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { FileTransfer } from '../services/FileTransfer';

/** Runs `task` with a path in a new directory, which is removed afterwards. */
async function runWithTemporaryPath<T>(
  fileName: string,
  task: (path: string) => Promise<T>,
): Promise<T> {
  // Unique, because a second tap can start a transfer before the first one's sheet is shown.
  const directory = `${TemporaryDirectoryPath}/${createUuid()}`;
  await mkdir(directory);
  try {
    return await task(`${directory}/${fileName}`);
  } finally {
    await unlink(directory);
  }
}

export const fileTransfer: FileTransfer = {
  shareFile: ({ fileName, mimeType, contents }) =>
    runWithTemporaryPath(fileName, async path => {
      await writeFile(path, contents, 'utf8');
      const result = await Share.open({
        url: `file://${path}`,
        type: mimeType,
        failOnCancel: false,
      });
      return result.success ? 'shared' : 'cancelled';
    }),

  async pickFile() {
    const [bookmark] = await pickFile();
    if (!bookmark) {
      return null;
    }
    return {
      byteCount: (await stat(bookmark)).size,
      // `readFile` cannot open the picker's bookmark, but `copyFile` can.
      readText: () =>
        runWithTemporaryPath('import.json', async path => {
          await copyFile(bookmark, path);
          return readFile(path, 'utf8');
        }),
    };
  },
};
