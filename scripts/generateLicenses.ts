// Writes constants/licenses.json, which the About screen lists. Run it after changing a dependency.

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../package.json';

interface LicenseEntry {
  name: string;
  license: string;
  copyright: string;
}

const BUNDLED_FONTS: LicenseEntry[] = [
  { name: 'Pretendard', license: 'OFL-1.1', copyright: readCopyright('assets/fonts') },
  { name: 'Material Icons', license: 'Apache-2.0', copyright: 'Copyright Google LLC' },
];

function readCopyright(directory: string): string {
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  const text = fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '';
  return /^Copyright (\(c\)|©|\d)[^<(\n]*/im.exec(text)?.[0].trim() ?? '';
}

function readEntry(name: string): LicenseEntry {
  const directory = path.join('node_modules', name);
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  return { name, license, copyright: readCopyright(directory) };
}

const entries = [...BUNDLED_FONTS, ...Object.keys(packageJson.dependencies).map(readEntry)];
writeFileSync('constants/licenses.json', `${JSON.stringify(entries, null, 2)}\n`);
