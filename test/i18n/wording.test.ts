import { readFileSync } from 'node:fs';
import path from 'node:path';
import { en } from '../../src/i18n/en';

const FORBIDDEN_CLAIMS = /\b(protected|safe(r|st|ly)?|(water|sweat)[- ]?proof|sun[- ]?block)\b/gi;

function listStrings(resource: object): string[] {
  return Object.values(resource).flatMap(value =>
    typeof value === 'string' ? value : listStrings(value),
  );
}

describe('the words protected, safe, waterproof, sweatproof and sunblock', () => {
  it.each(Object.entries(en))('do not occur in the %s strings', (_, resource) => {
    expect(listStrings(resource).join('\n').match(FORBIDDEN_CLAIMS)).toBeNull();
  });

  it.each([
    'ios/Daycoat/InfoPlist.xcstrings',
    'ios/Daycoat/Shortcuts/AppShortcuts.xcstrings',
    'ios/Shared/Common/Localizable.xcstrings',
  ])('do not occur in %s', filePath => {
    const catalog = readFileSync(path.join(__dirname, '../..', filePath), 'utf8');

    expect(catalog.match(FORBIDDEN_CLAIMS)).toBeNull();
  });
});
