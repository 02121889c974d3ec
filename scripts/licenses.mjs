// Usage: npm run licenses [-- --check]
//
// Writes the data of the licenses screen. With --check it writes nothing and fails if that data is
// stale. Each distinct paragraph is stored once, and a library lists the indexes of its paragraphs.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {posix} from 'node:path';
import {parseArgs} from 'node:util';
import {format, resolveConfig} from 'prettier';
import {BUILD_ONLY_PATTERNS, OTHER_LIBRARIES, PACKAGE_COPYRIGHTS} from './licenseSources.mjs';

const OUTPUT_PATH = 'src/screens/licenses/licenseData.json';

const {packages} = JSON.parse(readFileSync('package-lock.json', 'utf8'));

/** Resolves as Node does: in the nearest node_modules directory at or above `directory`. */
function resolvePackage(name, directory) {
  const path = posix.join(directory, 'node_modules', name);
  if (path in packages) {
    return path;
  }
  if (directory === '.') {
    throw new Error(`package-lock.json has no entry for dependency "${name}"`);
  }
  return resolvePackage(name, posix.dirname(directory));
}

/** Maps the directory of each package that ships in the app to its name. */
function findShippedPackages(directory = '', namesByDirectory = new Map()) {
  const names = Object.keys(packages[directory].dependencies ?? {}).filter(
    name => !BUILD_ONLY_PATTERNS.some(pattern => pattern.test(name)),
  );
  for (const name of names) {
    const packageDirectory = resolvePackage(name, posix.normalize(directory));
    if (!namesByDirectory.has(packageDirectory)) {
      namesByDirectory.set(packageDirectory, name);
      findShippedPackages(packageDirectory, namesByDirectory);
    }
  }
  return namesByDirectory;
}

function describePackage([directory, name]) {
  const {license} = packages[directory];
  const fileName = readdirSync(directory)
    .sort()
    .find(candidate => /^licen[cs]e/i.test(candidate));
  if (fileName) {
    return {name, license, path: posix.join(directory, fileName)};
  }
  if (!(name in PACKAGE_COPYRIGHTS)) {
    throw new Error(`Package "${name}" has no license file. Add it to scripts/licenseSources.mjs`);
  }
  return {name, license, copyright: PACKAGE_COPYRIGHTS[name]};
}

/** Removes hard line breaks, so that the text wraps on a phone, and Markdown's heading marks. */
function readParagraphs({license, copyright = '', path = `licenses/${license}.txt`}) {
  return [copyright, ...readFileSync(path, 'utf8').split(/\n\s*\n/)]
    .map(paragraph => paragraph.replace(/^#+ |[-=]{3,}/gm, '').replace(/\s+/g, ' '))
    .map(paragraph => paragraph.trim())
    .filter(Boolean);
}

function createLicenseData() {
  const sources = [...OTHER_LIBRARIES, ...[...findShippedPackages()].map(describePackage)];
  const uniqueSources = [...new Map(sources.map(source => [source.name, source])).values()];
  const getSortKey = ({name}) => name.replace(/^@/, '');
  uniqueSources.sort((left, right) => getSortKey(left).localeCompare(getSortKey(right), 'en'));

  const paragraphs = [...new Set(uniqueSources.flatMap(readParagraphs))];
  const libraries = uniqueSources.map(source => ({
    name: source.name,
    license: source.license.replace(/[()]/g, ''),
    paragraphIndexes: readParagraphs(source).map(paragraph => paragraphs.indexOf(paragraph)),
  }));
  return {libraries, paragraphs};
}

const {values} = parseArgs({options: {check: {type: 'boolean'}}});
const text = await format(JSON.stringify(createLicenseData()), {
  ...(await resolveConfig(OUTPUT_PATH)),
  filepath: OUTPUT_PATH,
});
if (!values.check) {
  writeFileSync(OUTPUT_PATH, text);
} else if (text !== readFileSync(OUTPUT_PATH, 'utf8')) {
  console.error(`${OUTPUT_PATH} is stale. Run "npm run licenses".`);
  process.exitCode = 1;
}
