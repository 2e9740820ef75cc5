import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as checks from './projectChecks';
import { getTarget, readProject, ROOT_DIRECTORY } from './readProject';

const TARGET_NAMES = ['Daycoat', 'DaycoatWidgets', 'DaycoatWatch', 'DaycoatComplication'];

function readIosFile(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, 'ios', filePath));
}

describe.each(['Debug', 'Release'])('the %s configuration', configurationName => {
  const project = readProject(ROOT_DIRECTORY, configurationName);

  it('has the app, widget, watch and complication targets', () => {
    expect(project.targets.map(target => target.name)).toEqual(TARGET_NAMES);
  });

  it.each([
    ['compiles every source file', checks.findSourcesInNoTarget],
    ['references only files that exist', checks.findMissingFiles],
    ['embeds each extension and the watch app in its host', checks.findUnembeddedTargets],
    ['prefixes each bundle id with that of its host', checks.findUnprefixedBundleIds],
    ['gives every target the same App Group', checks.findAppGroupMismatches],
    ['registers every bundled font', checks.findUnregisteredFonts],
    ['compiles each declaration in the targets that use it', checks.findSymbolsOutsideTarget],
  ])('%s', (_description, findProblems) => {
    expect(findProblems(project)).toEqual([]);
  });
});

describe.each(TARGET_NAMES)('the %s target', name => {
  const target = getTarget(readProject(), name);

  it('depends on DaycoatKit', () => {
    expect(target.packageNames).toEqual(['DaycoatKit']);
  });

  it.each([
    `${name}/PrivacyInfo.xcprivacy`,
    'Shared/Common/Localizable.xcstrings',
    '../assets/fonts/Poppins-Regular.ttf',
    '../assets/fonts/Poppins-Medium.ttf',
    '../assets/fonts/Poppins-SemiBold.ttf',
  ])('bundles %s', resourcePath => {
    expect(target.resourcePaths).toContain(resourcePath);
  });
});

describe('the app', () => {
  const { infoPlist, entitlements } = getTarget(readProject(), 'Daycoat');

  it('is entitled to WeatherKit and CloudKit', () => {
    expect(entitlements).toMatchObject({
      'com.apple.developer.weatherkit': true,
      'com.apple.developer.icloud-services': ['CloudKit'],
    });
  });

  it('declares Live Activities and background refresh', () => {
    expect(infoPlist).toMatchObject({
      NSSupportsLiveActivities: true,
      UIBackgroundModes: ['fetch'],
    });
  });

  it('permits the background task that it registers', () => {
    const source = readIosFile('Daycoat/Surfaces/BackgroundRefresh.swift').toString();

    const [, taskIdentifier] = source.match(/taskIdentifier = "(.+)"/);

    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([taskIdentifier]);
  });

  it('asks for an approximate location and says why', () => {
    expect(infoPlist).toMatchObject({
      NSLocationDefaultAccuracyReduced: true,
      NSLocationWhenInUseUsageDescription: expect.stringContaining('UV index'),
    });
  });

  it('registers the icon font that the FontAwesome pod bundles', () => {
    const fontDirectory = 'node_modules/@react-native-vector-icons/fontawesome6/fonts';

    const iconFonts = infoPlist.UIAppFonts.filter(fileName =>
      existsSync(path.join(ROOT_DIRECTORY, fontDirectory, fileName)),
    );

    expect(iconFonts).toEqual(['FontAwesome6_Solid.ttf']);
  });
});

it.each([
  ['Daycoat', 'icon.png'],
  ['Daycoat', 'icon-dark.png'],
  ['Daycoat', 'icon-tinted.png'],
  ['DaycoatWatch', 'icon.png'],
])('%s has an %s of 1024 pixels with no alpha channel', (targetName, fileName) => {
  const rgbColorType = 2;

  const png = readIosFile(`${targetName}/Assets.xcassets/AppIcon.appiconset/${fileName}`);

  const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] };
  expect(header).toEqual({ width: 1024, height: 1024, colorType: rgbColorType });
});
