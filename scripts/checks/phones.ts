// Checks all that can be checked of the phone builds without Xcode or Android's SDK.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { AndroidConfig } from 'expo/config-plugins';
import { LANGUAGES } from '../../core/models/locale';
import { version } from '../../package.json';
import { filesUnder } from '../build/fingerprint';
import { runExpo, runScript } from '../tools';

const CONFIG_FILES = [
  'package.json',
  'app.json',
  'app.config.js',
  'assets',
  'plugins',
  'scripts',
];

function checkBundles(folder: string): void {
  ['ios', 'android'].forEach(platform => {
    const output = join(folder, `${platform}-bundle`);
    // Hermes's compiler ships for Linux only as x64.
    const plain = process.platform === 'linux' && process.arch !== 'x64';
    runExpo([
      'export',
      ...['--platform', platform, '--output-dir', output],
      ...(plain ? ['--no-bytecode'] : []),
    ]);
    const bundle = filesUnder(output).find(file => /\.(hbc|js)$/.test(file));
    assert(bundle, `No bundle was made for ${platform}.`);
    const megabytes = (statSync(bundle).size / 1e6).toFixed(2);
    console.log(`The ${platform} bundle has ${megabytes} MB.`);
  });
}

async function checkAndroid(project: string): Promise<void> {
  const main = join(project, 'app/src/main');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(main, 'AndroidManifest.xml'),
  );
  const permissions = (removal?: 'remove'): string[] =>
    (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] === removal)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  assert.deepEqual(permissions(), [
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  assert.deepEqual(permissions('remove'), [
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.equal(manifest.application?.[0]?.$['android:allowBackup'], 'false');
  assert.match(
    readFileSync(join(project, 'gradle.properties'), 'utf8'),
    /^AsyncStorage_db_size_in_MB=200$/m,
  );
  const locales = readFileSync(
    join(main, 'res/xml/locales_config.xml'),
    'utf8',
  );
  LANGUAGES.forEach(language => {
    assert(locales.includes(`"${language}"`), `Android lacks ${language}.`);
  });
  assert(existsSync(join(main, 'res/raw/chime.wav')), 'Android has no chime.');
}

function checkIos(target: string): void {
  const info = readFileSync(join(target, 'Info.plist'), 'utf8');
  assert.doesNotMatch(info, /UsageDescription/);
  [version, 'processing', 'Automatic', ...LANGUAGES].forEach(value => {
    assert(info.includes(`<string>${value}<`), `Info.plist lacks ${value}.`);
  });
  // Built for iOS 27, an app without the scene life cycle stops at launch.
  assert.match(
    info,
    /<key>UIApplicationSceneManifest<.*<string>EXExpoAppSceneDelegate</s,
  );
  assert.match(
    readFileSync(join(target, 'AppDelegate.swift'), 'utf8'),
    /class AppDelegate: .*ExpoReactNativeFactoryProvider/,
  );
  const entitlements = readFileSync(
    join(target, 'MealReminder.entitlements'),
    'utf8',
  );
  assert.deepEqual(
    [...entitlements.matchAll(/<key>(.*)<\/key>\s*(\S+)/g)].map(entry =>
      entry.slice(1),
    ),
    [['com.apple.developer.usernotifications.time-sensitive', '<true/>']],
  );
  assert(existsSync(join(target, 'chime.wav')), 'iOS has no chime.');
}

runScript(async () => {
  const { values } = parseArgs({
    options: { 'projects-only': { type: 'boolean' } },
  });
  // In a copy, so that the checkout keeps its own ios/ and android/.
  const copy = mkdtempSync(join(tmpdir(), 'meal-reminder-'));
  try {
    CONFIG_FILES.forEach(file => {
      cpSync(file, join(copy, file), { recursive: true });
    });
    symlinkSync(
      resolve('node_modules'),
      join(copy, 'node_modules'),
      'junction',
    );
    execSync('npm run -s phone:projects', { cwd: copy, stdio: 'inherit' });
    assert.equal(
      readFileSync(join(copy, 'package.json'), 'utf8'),
      readFileSync('package.json', 'utf8'),
    );
    await checkAndroid(join(copy, 'android'));
    checkIos(join(copy, 'ios/MealReminder'));
    console.log('The native projects are as stated.');
    if (values['projects-only']) return;
    checkBundles(copy);
    console.log('The phone bundles build.');
  } finally {
    rmSync(copy, { recursive: true, force: true });
  }
});
