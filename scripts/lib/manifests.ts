import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { glob } from 'tinyglobby';
import { ROOT } from '../../server/src/installation';
import type { AppName } from '../../server/src/web/apps';
import { expoOptions } from './expo';
import { run } from './run';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'src/assets'];
const SOUND = 'sos_alarm.wav';

/** Libraries add permissions when Gradle merges the manifests, unless the app's own removes them. */
const ANDROID_FORBIDDEN = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.RECORD_AUDIO',
  'com.google.android.gms.permission.AD_ID',
];
const IOS_FORBIDDEN = /NS(Location|Microphone|UserTracking)\w+|UIBackgroundModes|SKAdNetwork\w+/g;

async function checkAndroid(dir: string, hasAlarm: boolean): Promise<void> {
  const main = join(dir, 'android/app/src/main');
  const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
    join(main, 'AndroidManifest.xml'),
  );
  const permissions = new Map(
    manifest['uses-permission']?.map(({ $ }) => [$['android:name'], $['tools:node'] ?? 'ask']),
  );
  for (const name of ANDROID_FORBIDDEN) {
    assert.equal(permissions.get(name), 'remove', `Android does not block ${name}.`);
  }
  assert.equal(permissions.get('android.permission.VIBRATE'), 'ask', 'Android cannot vibrate.');
  const exact = permissions.get('android.permission.SCHEDULE_EXACT_ALARM');
  assert.equal(exact, hasAlarm ? undefined : 'ask', 'Only the child app schedules reminders.');
  // expo-secure-store's rules take in shared preferences alone, and so leave out the database.
  const application = configPlugins.AndroidConfig.Manifest.getMainApplicationOrThrow({ manifest });
  for (const rules of ['android:fullBackupContent', 'android:dataExtractionRules']) {
    assert.match(application.$[rules] ?? '', /secure_store/, 'Android backs up the family’s data.');
  }
  const sounds = await glob('*', { cwd: join(main, 'res/raw') });
  assert.deepEqual(sounds, hasAlarm ? [SOUND] : [], 'Android has the wrong sounds.');
}

async function checkIos(dir: string, hasAlarm: boolean): Promise<void> {
  const read = async (pattern: string) => {
    const [file] = await glob(pattern, { cwd: join(dir, 'ios'), absolute: true });
    assert.ok(file, `Prebuild made no ${pattern}.`);
    return readFile(file, 'utf8');
  };
  const forbidden = (await read('*/Info.plist')).match(IOS_FORBIDDEN);
  assert.equal(forbidden, null, `iOS asks for ${forbidden?.join(', ')}.`);
  const launch = await read('*/AppDelegate.swift');
  assert.match(launch, /isExcludedFromBackup = true/, 'iOS backs up the family’s data.');
  const bundled = (await read('*.xcodeproj/project.pbxproj')).includes(`${SOUND} in Resources`);
  assert.equal(bundled, hasAlarm, 'iOS has the wrong sounds.');
}

/** Generates an app's native projects in a temporary copy, and checks what they bundle and ask for. */
export async function checkManifests(app: AppName): Promise<void> {
  const options = expoOptions(app);
  const dir = await mkdtemp(join(tmpdir(), 'chores-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS) {
      await cp(join(options.cwd, input), join(dir, input), { recursive: true });
    }
    await symlink(join(ROOT, 'node_modules'), join(dir, 'node_modules'), 'junction');
    await run('expo', ['prebuild', '--no-install'], { ...options, cwd: dir });
    await checkAndroid(dir, app === 'parent');
    await checkIos(dir, app === 'parent');
  } finally {
    await rm(dir, { recursive: true });
  }
}
