// Writes assets/licenses.json for the packages in the bundle that `npm run bundle:ios` built.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { readBundledFiles } from './iosBundle';

const OUTPUT_PATH = 'assets/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /.*node_modules\/(@[^/]+\/)?[^/]+/;

interface LicenseNotice {
  name: string;
  license: string;
  text: string;
}

/** Joins the lines of each paragraph, so that the text wraps at the width of the screen. */
function readParagraphs(path: string): string {
  const paragraphs = readFileSync(path, 'utf8')
    .trim()
    .split(/\s*\n\s*\n\s*/);
  return paragraphs
    .map(paragraph =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .join('\n\n');
}

function readPackageNotice(directory: string): LicenseNotice {
  const { name, license } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readParagraphs(`${directory}/${fileName}`)
    : `${name} is distributed under the ${license} licence.`;
  return { name, license, text };
}

const assetNotices: LicenseNotice[] = [
  {
    name: 'GeoNames',
    license: 'CC BY 4.0',
    text: 'City data from GeoNames (geonames.org), under the Creative Commons Attribution 4.0 licence (https://creativecommons.org/licenses/by/4.0). Daycoat keeps the places with 15,000 people or more, and rounds their coordinates.',
  },
  {
    name: 'Font Awesome Free 6',
    license: 'OFL-1.1 and CC BY 4.0',
    text: 'Icons by Fonticons, Inc. (fontawesome.com). The font is under the SIL Open Font License 1.1, and the icons are under the Creative Commons Attribution 4.0 licence.',
  },
  { name: 'Poppins', license: 'OFL-1.1', text: readParagraphs('assets/fonts/OFL.txt') },
];

const directories = new Set(
  readBundledFiles().flatMap(file => PACKAGE_DIRECTORY_PATTERN.exec(file)?.[0] ?? []),
);
const noticesByName = new Map(
  [...directories].map(readPackageNotice).map(notice => [notice.name, notice]),
);
const packageNotices = [...noticesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name),
);

writeFileSync(OUTPUT_PATH, `${JSON.stringify([...assetNotices, ...packageNotices], null, 2)}\n`);
console.log(`Wrote ${assetNotices.length + packageNotices.length} notices to ${OUTPUT_PATH}`);
