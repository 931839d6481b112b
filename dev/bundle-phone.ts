import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const root = join(import.meta.dirname, '..');
const outputDirectory = join(root, 'build/phone');
const hermesc = join(
  root,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
// The flags of React Native's Gradle plugin, which move debug information into a source map.
const hermesFlags = ['-O', '-output-source-map', '-w', '-emit-binary'];

async function bundleScript(platform: string, scriptPath: string): Promise<void> {
  await run(
    join(root, 'node_modules/.bin/react-native'),
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // Hermes does its own minifying, as in a release build.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${scriptPath}`,
      `--sourcemap-output=${scriptPath}.map`,
    ],
    { cwd: join(root, 'app') },
  );
}

/** Hermes has no cache, so this skips it if the script, the compiler and the flags are those of the last run. */
async function compileBytecode(scriptPath: string, bytecodePath: string): Promise<void> {
  const hashPath = `${bytecodePath}.input-hash`;
  const inputHash = createHash('sha256')
    .update(await readFile(scriptPath))
    .update(await readFile(hermesc))
    .update(hermesFlags.join())
    .digest('hex');
  const hasPreviousOutput = existsSync(bytecodePath) && existsSync(hashPath);
  if (hasPreviousOutput && (await readFile(hashPath, 'utf8')) === inputHash) return;

  await rm(hashPath, { force: true });
  await run(hermesc, [...hermesFlags, '-out', bytecodePath, scriptPath]);
  await writeFile(hashPath, inputHash);
}

await mkdir(outputDirectory, { recursive: true });
for (const platform of ['ios', 'android']) {
  const scriptPath = join(outputDirectory, `${platform}.js`);
  const bytecodePath = join(outputDirectory, `${platform}.hbc`);
  await bundleScript(platform, scriptPath);
  await compileBytecode(scriptPath, bytecodePath);
  console.log(`${platform}: ${((await stat(bytecodePath)).size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
