// Builds both release bundles, checks their sources and compiles them to Hermes bytecode. Needs no SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { assertReleaseSources } from './assert-release-sources.cjs';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermescPath = join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);

for (const platform of ['ios', 'android']) {
  const outputDirectory = join('build', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  // Metro writes an index map, with one section per module.
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = sections.flatMap(section => section.map.sources);
  assertReleaseSources(sources, process.cwd());
  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', `-out=${bundlePath}.hbc`, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`Compiled ${bundlePath}.hbc`);
}
