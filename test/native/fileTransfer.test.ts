import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { pickFile, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { fileTransfer } from '../../src/native/fileTransfer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

// Backed by a real directory. As on iOS, `stat` and `copyFile` accept a bookmark; `readFile` does not.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { mkdtempSync, promises: fs } = require('node:fs');
  const rootDirectory = mkdtempSync(`${require('node:os').tmpdir()}/daycoat-`);
  const resolveBookmark = filePath => filePath.replace('bookmark://', '');
  return {
    TemporaryDirectoryPath: `${rootDirectory}/tmp`,
    copyFile: (source, destination) => fs.copyFile(resolveBookmark(source), destination),
    mkdir: directory => fs.mkdir(directory, { recursive: true }),
    pickFile: jest.fn(),
    readFile: fs.readFile,
    stat: filePath => fs.stat(resolveBookmark(filePath)),
    unlink: filePath => fs.rm(filePath, { recursive: true }),
    writeFile: fs.writeFile,
  };
});

const ROOT_DIRECTORY = path.dirname(TemporaryDirectoryPath);
const BACKUP_FILE = { fileName: 'backup.json', mimeType: 'application/json', contents: '"Crème"' };

beforeEach(() => {
  mkdirSync(TemporaryDirectoryPath, { recursive: true });
  Share.open.mockReset().mockResolvedValue({ success: true });
});

afterEach(() => rmSync(ROOT_DIRECTORY, { recursive: true }));

describe('shareFile', () => {
  /** Returns the path of the shared file, and leaves its share sheet open. */
  function openShareSheet(file) {
    return new Promise((resolve, reject) => {
      Share.open.mockImplementationOnce(({ url }) => {
        resolve(fileURLToPath(url));
        return new Promise(() => {});
      });
      fileTransfer.shareFile(file).catch(reject);
    });
  }

  it('shares a file with the given name and contents', async () => {
    const sharedPath = await openShareSheet(BACKUP_FILE);

    expect(path.basename(sharedPath)).toBe('backup.json');
    expect(readFileSync(sharedPath, 'utf8')).toBe('"Crème"');
  });

  it('keeps the file of an open share sheet during another transfer', async () => {
    const sharedPath = await openShareSheet(BACKUP_FILE);

    await fileTransfer.shareFile(BACKUP_FILE);

    expect(readFileSync(sharedPath, 'utf8')).toBe('"Crème"');
  });

  it('returns shared when the activity completes', async () => {
    expect(await fileTransfer.shareFile(BACKUP_FILE)).toBe('shared');
  });

  it('returns cancelled when the sheet is dismissed', async () => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true };
    });

    expect(await fileTransfer.shareFile(BACKUP_FILE)).toBe('cancelled');
  });

  it('removes the file after sharing', async () => {
    await fileTransfer.shareFile(BACKUP_FILE);

    expect(readdirSync(TemporaryDirectoryPath)).toEqual([]);
  });

  it('removes the file and rejects when the activity fails', async () => {
    Share.open.mockRejectedValue(new Error('activityError'));

    await expect(fileTransfer.shareFile(BACKUP_FILE)).rejects.toThrow('activityError');

    expect(readdirSync(TemporaryDirectoryPath)).toEqual([]);
  });
});

describe('pickFile', () => {
  function pickDocument(contents) {
    const documentPath = path.join(ROOT_DIRECTORY, 'document.json');
    writeFileSync(documentPath, contents);
    pickFile.mockResolvedValue([`bookmark://${documentPath}`]);
    return fileTransfer.pickFile();
  }

  it('returns null when the picker is cancelled', async () => {
    pickFile.mockResolvedValue([]);

    expect(await fileTransfer.pickFile()).toBeNull();
  });

  it('returns the size in bytes', async () => {
    const file = await pickDocument('"Crème"');

    expect(file.byteCount).toBe(8);
  });

  it('reads the bookmarked file as UTF-8', async () => {
    const file = await pickDocument('"Crème"');

    expect(await file.readText()).toBe('"Crème"');
  });

  it('removes its copy after reading', async () => {
    const file = await pickDocument('"Crème"');

    await file.readText();

    expect(readdirSync(TemporaryDirectoryPath)).toEqual([]);
  });
});
