// Builds what Xcode's bundling phase builds, and checks that it contains only the app.
import { mkdirSync, statSync } from 'node:fs';
import { BUNDLE_DIRECTORY, BUNDLE_PATH, readBundledFiles, SOURCE_MAP_PATH } from './iosBundle';
import { runCommand } from './runCommand';

const BYTECODE_PATH = `${BUNDLE_DIRECTORY}/main.hbc`;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;
const DEVELOPMENT_FILE_PATTERN = /^(dev|test|node_modules\/(react-native-web|react-dom))\//;

mkdirSync(BUNDLE_DIRECTORY, { recursive: true });
runCommand('react-native', [
  'bundle',
  '--platform=ios',
  '--dev=false',
  '--minify=false',
  '--entry-file=index.js',
  `--bundle-output=${BUNDLE_PATH}`,
  `--sourcemap-output=${SOURCE_MAP_PATH}`,
]);
runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', `-out=${BYTECODE_PATH}`, BUNDLE_PATH]);
runCommand('react-native', [
  'codegen',
  '--platform=ios',
  `--outputPath=${BUNDLE_DIRECTORY}/codegen`,
]);

const bundledFiles = readBundledFiles();
const developmentFiles = bundledFiles.filter(file => DEVELOPMENT_FILE_PATTERN.test(file));
if (developmentFiles.length > 0) {
  throw new Error(`The release bundle contains ${developmentFiles.join(', ')}`);
}
const megabytes = (statSync(BYTECODE_PATH).size / 1e6).toFixed(1);
console.log(
  `${BYTECODE_PATH}: ${megabytes} MB from ${bundledFiles.length} modules, none from dev/ or test/`,
);
