import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getTarget } from './readProject';

// Each check returns the names of what is wrong, so a valid project gives an empty array.

const HOST_NAMES = {
  DaycoatWidgets: 'Daycoat',
  DaycoatWatch: 'Daycoat',
  DaycoatComplication: 'DaycoatWatch',
};

export function findSourcesInNoTarget(project) {
  const compiledPaths = project.targets.flatMap(target => target.sourcePaths);
  return project.diskPaths.filter(
    filePath => /\.(swift|mm?)$/.test(filePath) && !compiledPaths.includes(filePath),
  );
}

export function findMissingFiles(project) {
  return project.referencedPaths.filter(
    filePath => !existsSync(path.join(project.iosDirectory, filePath)),
  );
}

export function findUnembeddedTargets(project) {
  return Object.keys(HOST_NAMES).filter(name => {
    const host = getTarget(project, HOST_NAMES[name]);
    const { productPath } = getTarget(project, name);
    return !host.embeddedPaths.includes(productPath) || !host.dependencyNames.includes(name);
  });
}

export function findUnprefixedBundleIds(project) {
  const getBundleId = name => getTarget(project, name).settings.PRODUCT_BUNDLE_IDENTIFIER;
  return Object.keys(HOST_NAMES).filter(
    name => !getBundleId(name).startsWith(`${getBundleId(HOST_NAMES[name])}.`),
  );
}

export function findAppGroupMismatches(project) {
  const appGroup = getTarget(project, 'Daycoat').infoPlist.AppGroupIdentifier;
  return project.targets
    .filter(
      ({ infoPlist, entitlements }) =>
        infoPlist.AppGroupIdentifier !== appGroup ||
        !entitlements['com.apple.security.application-groups']?.includes(appGroup),
    )
    .map(target => target.name);
}

export function findUnregisteredFonts(project) {
  return project.targets.flatMap(({ name, resourcePaths, infoPlist }) =>
    resourcePaths
      .map(filePath => path.basename(filePath))
      .filter(fileName => fileName.endsWith('.ttf') && !infoPlist.UIAppFonts.includes(fileName))
      .map(fileName => `${name}: ${fileName}`),
  );
}

function readSwiftCode(project, filePaths) {
  return filePaths
    .filter(filePath => filePath.endsWith('.swift'))
    .map(filePath => readFileSync(path.join(project.iosDirectory, filePath), 'utf8'))
    .join('\n')
    .replace(/\/\/.*/g, '');
}

function listTopLevelNames(code) {
  return [...code.matchAll(/^(?:final )?(?:class|struct|enum|func) (\w+)/gm)].map(
    match => match[1],
  );
}

/** Finds the uses of a type or function that only another target compiles. */
export function findSymbolsOutsideTarget(project) {
  const allNames = listTopLevelNames(readSwiftCode(project, project.diskPaths));
  return project.targets.flatMap(target => {
    let code = readSwiftCode(project, target.sourcePaths);
    if (target.settings.OTHER_SWIFT_FLAGS?.includes('-D WIDGET_EXTENSION')) {
      code = code.replace(/#if !WIDGET_EXTENSION.*?#endif/gs, '');
    }
    const declaredNames = listTopLevelNames(code);
    const identifiers = new Set(code.match(/\w+/g));
    return allNames
      .filter(name => identifiers.has(name) && !declaredNames.includes(name))
      .map(name => `${target.name}: ${name}`);
  });
}
