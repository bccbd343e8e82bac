import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';

const nativePackageNames = Object.keys(dependencies).filter((name) =>
  ['android', 'ios'].some((directory) => existsSync(`node_modules/${name}/${directory}`))
);
const config = JSON.parse(
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    encoding: 'utf8',
  })
);

test.each(['ios', 'android'])('every native dependency autolinks on %s', (platform) => {
  const linkedPackageNames = Object.values(config.dependencies)
    .filter((dependency) => dependency.platforms[platform])
    .map((dependency) => dependency.name);

  expect(linkedPackageNames).toContain('react-native-maps');
  expect(linkedPackageNames).toEqual(nativePackageNames);
});
