import { readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

export function readText(path) {
  return readFileSync(path, 'utf8');
}

export function readPlist(path) {
  return plist.parse(readText(path));
}

/** Each child element is an array, and attribute names have no namespace prefix. */
export function readXml(path) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readText(path), true);
}

/** Returns the matching paths below `directory`, relative to it. */
export function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true }).filter((path) => pattern.test(path));
}

/** Returns the distinct values of the first group of `pattern`, sorted. */
export function findMatches(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}

export function readAdapterSources() {
  return listFiles('src/native-modules', /(?<!\.test)\.tsx?$/)
    .map((path) => readText(`src/native-modules/${path}`))
    .join('\n');
}

export function listBillingMethodNames() {
  return findMatches(readText('src/native-modules/NativeBilling.ts'), /(\w+)\(.*\): Promise/g);
}
