import { execFile } from 'node:child_process';
import { mkdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const root = join(import.meta.dirname, '..');
const outDir = join(root, 'build/phone');
const hermesc = join(
  root,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

await mkdir(outDir, { recursive: true });
for (const platform of ['ios', 'android']) {
  const script = join(outDir, `${platform}.js`);
  const bytecode = join(outDir, `${platform}.hbc`);
  await run(
    join(root, 'node_modules/.bin/react-native'),
    // Hermes does its own minifying, as in a release build.
    [
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--minify',
      'false',
      '--entry-file',
      'index.js',
      '--bundle-output',
      script,
      '--sourcemap-output',
      `${script}.map`,
    ],
    { cwd: join(root, 'app') },
  );
  // The flags of React Native's Gradle plugin, which move debug information into a source map.
  await run(hermesc, ['-O', '-output-source-map', '-w', '-emit-binary', '-out', bytecode, script]);
  console.log(`${platform}: ${((await stat(bytecode)).size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
