import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { ROOT_DIRECTORY } from '../../test-support/nativeProjects';

const nativePackageNames = Object.keys(dependencies).filter(name =>
  existsSync(join(ROOT_DIRECTORY, 'node_modules', name, 'android')),
);
const config = JSON.parse(
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  }),
);

it.each(['ios', 'android'])('links exactly the native production dependencies on %s', platform => {
  const linkedPackageNames = Object.values(config.dependencies)
    .filter(dependency => dependency.platforms[platform])
    .map(dependency => dependency.name);

  expect(linkedPackageNames.sort()).toEqual(nativePackageNames.sort());
});

it('finds the Android application and its activity', () => {
  expect(config.project.android).toMatchObject({
    applicationId: 'app.daykeel',
    mainActivity: '.MainActivity',
  });
});
