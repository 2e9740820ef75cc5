import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as checks from './projectChecks';
import { GENERATED_DIRECTORIES, readProject, ROOT_DIRECTORY } from './readProject';

// Each test introduces one defect into a copy of the project, to show that its check can fail.

let copyDirectory;

beforeEach(() => {
  copyDirectory = mkdtempSync(path.join(tmpdir(), 'daycoat-project-'));
  for (const directory of ['ios', 'assets/fonts']) {
    cpSync(path.join(ROOT_DIRECTORY, directory), path.join(copyDirectory, directory), {
      recursive: true,
      filter: source => !GENERATED_DIRECTORIES.includes(path.basename(source)),
    });
  }
});

afterEach(() => rmSync(copyDirectory, { recursive: true }));

function getCopyPath(filePath) {
  return path.join(copyDirectory, 'ios', filePath);
}

function replaceInFile(filePath, pattern, replacement) {
  const contents = readFileSync(getCopyPath(filePath), 'utf8');
  writeFileSync(getCopyPath(filePath), contents.replaceAll(pattern, replacement));
}

it('detects a Swift file in no target', () => {
  writeFileSync(getCopyPath('DaycoatWidgets/Unused.swift'), '');

  const problems = checks.findSourcesInNoTarget(readProject(copyDirectory));

  expect(problems).toEqual(['DaycoatWidgets/Unused.swift']);
});

it('detects a missing file', () => {
  rmSync(getCopyPath('Daycoat/AppDelegate.swift'));

  const problems = checks.findMissingFiles(readProject(copyDirectory));

  expect(problems).toEqual(['Daycoat/AppDelegate.swift']);
});

it('detects an extension that is not embedded', () => {
  const embedPhaseEntry = /\w+ \/\* DaycoatWidgets\.appex in Embed Foundation Extensions \*\/,/g;
  replaceInFile('Daycoat.xcodeproj/project.pbxproj', embedPhaseEntry, '');

  expect(checks.findUnembeddedTargets(readProject(copyDirectory))).toEqual(['DaycoatWidgets']);
});

it('detects a bundle id without the prefix of its host', () => {
  replaceInFile('Daycoat.xcodeproj/project.pbxproj', '$(DAYCOAT_BUNDLE_ID).widgets', 'other.id');

  expect(checks.findUnprefixedBundleIds(readProject(copyDirectory))).toEqual(['DaycoatWidgets']);
});

it.each(['DaycoatWatch.entitlements', 'Info.plist'])(
  'detects a different App Group in %s',
  fileName => {
    replaceInFile(`DaycoatWatch/${fileName}`, '$(DAYCOAT_APP_GROUP)', 'group.other');

    expect(checks.findAppGroupMismatches(readProject(copyDirectory))).toEqual(['DaycoatWatch']);
  },
);

it('detects a font that Info.plist does not list', () => {
  replaceInFile('DaycoatWidgets/Info.plist', '<string>Poppins-Medium.ttf</string>', '');

  const problems = checks.findUnregisteredFonts(readProject(copyDirectory));

  expect(problems).toEqual(['DaycoatWidgets: Poppins-Medium.ttf']);
});

it('detects the use of a type that only another target compiles', () => {
  replaceInFile('Shared/Phone/RecordLog.swift', '#if !WIDGET_EXTENSION', '#if true');

  const problems = checks.findSymbolsOutsideTarget(readProject(copyDirectory));

  expect(problems).toEqual(['DaycoatWidgets: AppRefresh']);
});
