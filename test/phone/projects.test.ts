import { execFile } from 'node:child_process';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';

const readText = (path) => readFileSync(path, 'utf8');
const findAll = (text, pattern) => [...new Set([...text.matchAll(pattern)].map(([, capture]) => capture))];

const adapterSource = globSync('app/adapters/**/*.{ts,tsx}').map(readText).join('\n');
const manifest = readText('app/android/app/src/main/AndroidManifest.xml');
const podfile = readText('app/ios/Podfile');
const infoPlist = readText('app/ios/ExpatSocial/Info.plist');

async function runReactNativeCli(...args) {
  const { stdout } = await promisify(execFile)(resolve('node_modules/.bin/react-native'), args, {
    cwd: 'app',
  });
  return stdout;
}

test('autolinking finds every dependency that has native code', async () => {
  const { dependencies } = JSON.parse(readText('app/package.json'));
  const nativePackages = Object.keys(dependencies).filter(
    (name) => globSync(`node_modules/${name}/*.podspec`).length > 0,
  );

  const config = JSON.parse(await runReactNativeCli('config'));

  expect(['react-native', ...Object.keys(config.dependencies)].sort()).toEqual(nativePackages.sort());
});

test('codegen generates the native interfaces for both platforms', async () => {
  const outputDirectory = resolve('build/codegen');
  await rm(outputDirectory, { recursive: true, force: true });

  await runReactNativeCli('codegen', '--platform', 'all', '--outputPath', outputDirectory);

  expect(globSync('**/NativeRNPermissionsSpec.java', { cwd: outputDirectory })).toHaveLength(1);
  expect(globSync('**/RNPermissionsSpec-generated.mm', { cwd: outputDirectory })).toHaveLength(1);
});

describe('Android', () => {
  test.each(['app/android/settings.gradle', 'app/android/app/build.gradle'])(
    'the relative paths in %s exist',
    (gradleFile) => {
      const paths = findAll(readText(gradleFile), /["'](\.\.\/[^"']*)["']/g);

      expect(paths).not.toEqual([]);
      expect(paths.filter((path) => !existsSync(join(dirname(gradleFile), path)))).toEqual([]);
    },
  );

  test.each([...findAll(adapterSource, /ANDROID\.([A-Z_]+)/g), 'POST_NOTIFICATIONS'])(
    'the permission %s is declared',
    (permission) => {
      expect(manifest).toContain(`<uses-permission android:name="android.permission.${permission}" />`);
    },
  );

  test.each(findAll(manifest, /android:name="\.([\w.]+)"/g))(
    'the manifest class %s has a source file',
    (className) => {
      expect(
        existsSync(`app/android/app/src/main/java/com/expatsocial/${className.replaceAll('.', '/')}.kt`),
      ).toBe(true);
    },
  );
});

describe('iOS', () => {
  const permissionDeclarations = {
    CALENDARS_WRITE_ONLY: {
      handler: 'CalendarsWriteOnly',
      reasonKey: 'NSCalendarsWriteOnlyAccessUsageDescription',
    },
    CAMERA: { handler: 'Camera', reasonKey: 'NSCameraUsageDescription' },
    LOCATION_WHEN_IN_USE: { handler: 'LocationWhenInUse', reasonKey: 'NSLocationWhenInUseUsageDescription' },
  };

  test.each(findAll(podfile, /^require_node_script\('(.+)'\)/gm))(
    'the Podfile script %s exists',
    (script) => {
      expect(existsSync(`node_modules/${script}`)).toBe(true);
    },
  );

  test('the files that the Xcode project references exist', () => {
    const paths = findAll(
      readText('app/ios/ExpatSocial.xcodeproj/project.pbxproj'),
      /= "?(ExpatSocial\/[^";]+)/g,
    );

    expect(paths).not.toEqual([]);
    expect(paths.filter((path) => !existsSync(`app/ios/${path}`))).toEqual([]);
  });

  test.each(findAll(adapterSource, /\bIOS\.([A-Z_]+)/g))('the permission %s is declared', (permission) => {
    const { handler, reasonKey } = permissionDeclarations[permission];

    expect(podfile).toContain(`'${handler}'`);
    expect(infoPlist).toContain(`<key>${reasonKey}</key>`);
  });

  test('every permission reason has a Chinese translation', () => {
    const reasonKeyPattern = /(NS\w+UsageDescription)/g;

    const translatedKeys = findAll(
      readText('app/ios/ExpatSocial/zh-Hans.lproj/InfoPlist.strings'),
      reasonKeyPattern,
    );

    expect(translatedKeys).toEqual(findAll(infoPlist, reasonKeyPattern));
  });
});
