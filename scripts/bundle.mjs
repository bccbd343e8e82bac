// Runs codegen, then builds each phone's release bundle and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { basename, relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundle';
const CODEGEN_DIRECTORY = 'build/codegen';
const GENERATED_SPEC_NAMES = ['NativeBillingSpec.java', 'FlorulaSpecs-generated.mm'];
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const COMPILED_CLASS_PATTERN = /["']bg-surface-raised["']:\s*\{/;

function runReactNativeCli(...parameters) {
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...parameters], {
    stdio: 'inherit',
  });
}

function runCodegen() {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runReactNativeCli('codegen', '--platform=all', `--outputPath=${CODEGEN_DIRECTORY}`);
  const fileNames = readdirSync(CODEGEN_DIRECTORY, { recursive: true }).map((path) =>
    basename(path)
  );
  const missingNames = GENERATED_SPEC_NAMES.filter((name) => !fileNames.includes(name));
  if (missingNames.length > 0) {
    throw new Error(`${CODEGEN_DIRECTORY} lacks ${missingNames.join(', ')}`);
  }
}

function assertNoDevelopmentModules(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenPaths = sources
    .map((source) => relative('.', source))
    .filter((path) => /^(dev|test|bench)[\\/]/.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`${sourceMapPath} contains development modules: ${forbiddenPaths.join(', ')}`);
  }
}

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`
  );
  assertNoDevelopmentModules(`${bundlePath}.map`);
  if (!COMPILED_CLASS_PATTERN.test(readFileSync(bundlePath, 'utf8'))) {
    throw new Error(`${bundlePath} contains no compiled NativeWind styles`);
  }
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}

runCodegen();
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// Sequential, because loading the Metro configuration empties NativeWind's style files.
buildBundle('ios');
buildBundle('android');
