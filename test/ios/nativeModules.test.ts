import { readFileSync } from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../app.json';
import { codegenConfig } from '../../package.json';
import { ROOT_DIRECTORY } from './readProject';

// React Native finds modules and methods by name at run time, so a mismatch is no compile error.

function readSource(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

/** Returns the Objective-C selector that codegen declares for each method of a TypeScript spec. */
function listSpecSelectors(spec) {
  return [...spec.matchAll(/^ {2}(\w+)\(([^)]*)\): (\w+)/gm)].map(
    ([, name, parameters, returnType]) => {
      const parameterLabels = parameters.match(/\w+:/g) ?? [];
      const promiseLabels = returnType === 'Promise' ? ['resolve:', 'reject:'] : [];
      const labels = [...parameterLabels, ...promiseLabels];
      return labels.length === 0 ? name : `${name}:${labels.slice(1).join('')}`;
    },
  );
}

function listImplementedSelectors(source) {
  return [...source.matchAll(/^- \([^)]+\)([^{]+)\{/gm)].map(
    ([, signature]) => signature.match(/\w+:(?=\s*\()/g)?.join('') ?? signature.trim(),
  );
}

describe.each(Object.entries(codegenConfig.ios.modulesProvider))('%s', (moduleName, className) => {
  const spec = readSource(`src/native/specs/Native${moduleName}.ts`);
  const source = readSource(`ios/Daycoat/Modules/${className}.mm`);

  it('is implemented by the class that package.json names', () => {
    expect(source).toContain(`@implementation ${className}`);
  });

  it.each(listSpecSelectors(spec))('implements %s', selector => {
    expect(listImplementedSelectors(source)).toContain(selector);
  });
});

it.each(['Cloud', 'Surfaces', 'Weather'])('calls the selectors that %sModule exports', name => {
  const swiftSource = readSource(`ios/Daycoat/Modules/${name}Module.swift`);
  const objcSource = readSource(`ios/Daycoat/Modules/RCTDaycoat${name}.mm`);

  const exportedSelectors = swiftSource.match(/(?<=@objc\()(\w+:)+(?=\)\s+static func)/g);
  const messages = objcSource.match(new RegExp(`\\[${name}Module [^\\]]+\\]`, 'g'));

  expect(messages.map(message => message.match(/\w+:/g).join(''))).toEqual(exportedSelectors);
});

it('shows the root component that app.json names', () => {
  expect(readSource('ios/Daycoat/ReactHost.m')).toContain(`WithModuleName:@"${appName}"`);
});
