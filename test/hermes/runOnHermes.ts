import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

const OUTPUT_DIRECTORY = 'build/hermes';
const BINARY_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMES_PATH = `node_modules/hermes-engine-cli/${BINARY_DIRECTORIES[process.platform]}/hermes`;

/**
 * Bundles `entryPath` with Metro and runs it on Hermes, with `input` as the global `scriptInput`.
 * Returns the JSON value that the script prints.
 */
export function runOnHermes<Result>(entryPath: string, input: object = {}): Result {
  const bundlePath = `${OUTPUT_DIRECTORY}/${basename(entryPath, '.ts')}.js`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--config=test/hermes/metro.config.js',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    `--entry-file=${entryPath}`,
    `--bundle-output=${bundlePath}`,
  ]);
  const bundle = readFileSync(bundlePath, 'utf8');
  writeFileSync(bundlePath, `var scriptInput = ${JSON.stringify(input)};${bundle}`);
  const { result, error } = JSON.parse(
    execFileSync(HERMES_PATH, ['-O', '-w', bundlePath], { encoding: 'utf8' })
  );
  if (error) {
    throw new Error(`${entryPath} failed on Hermes: ${error}`);
  }
  return result;
}
