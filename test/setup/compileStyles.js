const { execFile } = require('node:child_process');
const { mkdir, writeFile } = require('node:fs/promises');
const { promisify } = require('node:util');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

async function compilePlatformStyles(platform) {
  const { stdout: css } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    { env: { ...process.env, NATIVEWIND_OS: platform } }
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  await writeFile(`build/styles.${platform}.json`, JSON.stringify(styles));
}

/** Compiles global.css to the native style data that Metro would put in the bundle. */
module.exports = async function compileStyles() {
  await mkdir('build', { recursive: true });
  await Promise.all(['ios', 'android'].map(compilePlatformStyles));
};
