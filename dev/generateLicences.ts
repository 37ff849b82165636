// Writes the licences of the app's direct dependencies, as installed, for its Licences screen.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const OUTPUT_PATH = 'apps/mobile/src/features/licences/packageLicences.json';
const BUNDLED_WORKSPACES = ['apps/mobile', 'packages/domain'];
const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

interface Manifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

/** Searches the `node_modules` directories, because a package's `exports` can hide its `package.json`. */
function findPackageDirectory(workspace: string, packageName: string): string {
  const searchPaths = createRequire(path.resolve(workspace, 'package.json')).resolve.paths(packageName) ?? [];
  const directory = searchPaths.map((searchPath) => path.join(searchPath, packageName)).find(existsSync);
  if (!directory) throw new Error(`packageName=${packageName} is not installed`);
  return directory;
}

function listDependencyDirectories(workspace: string): string[] {
  return Object.keys(readManifest(workspace).dependencies ?? {})
    .filter((packageName) => !packageName.startsWith('@carspotting/'))
    .map((packageName) => findPackageDirectory(workspace, packageName));
}

/** Joins the lines of each paragraph, so that the text wraps to the width of a phone. */
function splitIntoParagraphs(text: string): string[] {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

/** Hermes stores equal strings once, so the paragraphs that licences share take no extra space in the bundle. */
function readLicence(directory: string): { name: string; summary: string; paragraphs: string[] } {
  const { name, license } = readManifest(directory);
  if (!license) throw new Error(`The package.json of ${name} has no license field`);
  const fileNames = readdirSync(directory).filter((fileName) => LICENCE_FILE_PATTERN.test(fileName));
  const texts = fileNames.sort().map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  const text = texts.join('\n\n') || `Used under the ${license} licence. See npmjs.com/package/${name}.`;
  return { name, summary: license, paragraphs: splitIntoParagraphs(text) };
}

const directories = new Set(BUNDLED_WORKSPACES.flatMap(listDependencyDirectories));
const licences = [...directories].map(readLicence).sort((first, second) => first.name.localeCompare(second.name, 'en'));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
