import { readdirSync } from 'node:fs';
import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const GENERATED_DIRECTORIES = ['Pods', 'build', '.build', 'DerivedData'];

/** Returns a [uuid, path] pair for each file in `group` and its subgroups. */
function listFileReferences(group, parentPath = '') {
  const groupPath = path.join(parentPath, group.props.path ?? '');
  return group.props.children
    .filter(child => child.props.sourceTree === '<group>' && child.props.path !== 'Pods')
    .flatMap(child =>
      child.props.isa === 'PBXGroup'
        ? listFileReferences(child, groupPath)
        : [[child.uuid, path.join(groupPath, child.props.path)]],
    );
}

/** Omits DaycoatKit, whose files belong to no Xcode target. */
function listFilesOnDisk(iosDirectory, parentPath = '') {
  return readdirSync(path.join(iosDirectory, parentPath), { withFileTypes: true })
    .filter(entry => ![...GENERATED_DIRECTORIES, 'DaycoatKit'].includes(entry.name))
    .flatMap(entry => {
      const entryPath = path.join(parentPath, entry.name);
      return entry.isDirectory() ? listFilesOnDisk(iosDirectory, entryPath) : [entryPath];
    });
}

function readTarget(target, pathsByUuid, configurationName) {
  const configuration = target.props.buildConfigurationList.props.buildConfigurations.find(
    ({ props }) => props.name === configurationName,
  );
  const listPhaseFiles = isa =>
    target.props.buildPhases
      .filter(phase => phase.props.isa === isa)
      .flatMap(phase => phase.props.files.map(buildFile => buildFile.props.fileRef));
  return {
    name: target.props.name,
    productPath: target.props.productReference.props.path,
    settings: configuration.props.buildSettings,
    infoPlist: configuration.getInfoPlist(),
    entitlements: configuration.getEntitlements(),
    sourcePaths: listPhaseFiles('PBXSourcesBuildPhase').map(file => pathsByUuid.get(file.uuid)),
    resourcePaths: listPhaseFiles('PBXResourcesBuildPhase').map(file => pathsByUuid.get(file.uuid)),
    embeddedPaths: listPhaseFiles('PBXCopyFilesBuildPhase').map(file => file.props.path),
    dependencyNames: target.props.dependencies.map(({ props }) => props.target.props.name),
    packageNames: target.props.packageProductDependencies.map(({ props }) => props.productName),
  };
}

/** Parses the Xcode project of `rootDirectory` into plain data. Paths are relative to ios/. */
export function readProject(rootDirectory = ROOT_DIRECTORY, configurationName = 'Release') {
  const iosDirectory = path.join(rootDirectory, 'ios');
  const projectPath = path.join(iosDirectory, 'Daycoat.xcodeproj/project.pbxproj');
  const { mainGroup, targets } = XcodeProject.open(projectPath).rootObject.props;
  const pathsByUuid = new Map(listFileReferences(mainGroup));
  return {
    iosDirectory,
    referencedPaths: [...pathsByUuid.values()],
    diskPaths: listFilesOnDisk(iosDirectory),
    targets: targets.map(target => readTarget(target, pathsByUuid, configurationName)),
  };
}

export function getTarget(project, name) {
  return project.targets.find(target => target.name === name);
}
