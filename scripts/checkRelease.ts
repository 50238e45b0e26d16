// Checks what a release contains: the modules in both bundles, and the generated native configuration.
// It needs no native SDK. The native projects are generated in a temporary copy of the app.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'locales/native', 'plugins'];
const ALLOWED_PERMISSIONS = ['SCHEDULE_EXACT_ALARM', 'VIBRATE'];
const BLOCKED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'startline-release-'));
after(() => rmSync(outputDirectory, { recursive: true }));

function runExpo(args: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
  });
}

function readOutput(...segments: string[]): string {
  return readFileSync(path.join(outputDirectory, ...segments), 'utf8');
}

function listPermissions(sourceSet: string, isRemoved: boolean): string[] {
  const manifest = readOutput('android/app/src', sourceSet, 'AndroidManifest.xml');
  return [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"([^>]*)>/g)]
    .filter(([, , attributes]) => attributes!.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name!)
    .sort();
}

describe('bundles', () => {
  before(() => {
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    runExpo(['export', ...platforms, '--source-maps', '--no-bytecode', '--output-dir', 'dist'], '.');
  });

  for (const platform of ['ios', 'android']) {
    test(`the ${platform} bundle has the app and no development module`, () => {
      const directory = path.join('dist/_expo/static/js', platform);
      const mapName = readdirSync(directory).find((name) => name.endsWith('.map'))!;
      const sources: string[] = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8')).sources;
      const ownSources = sources.filter((source) => !source.includes('node_modules'));
      assert.ok(ownSources.some((source) => source.endsWith('/app/HomeScreen.tsx')));
      assert.deepEqual(
        ownSources.filter((source) => /(^|\/)(dev|test|e2e)\//.test(source)),
        [],
      );
    });
  }
});

describe('native configuration', () => {
  before(() => {
    for (const input of PREBUILD_INPUTS)
      cpSync(input, path.join(outputDirectory, input), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'));
    runExpo(['prebuild', '--no-install'], outputDirectory);
  });

  test('Android Auto Backup is off', () => {
    assert.match(readOutput('android/app/src/main/AndroidManifest.xml'), /android:allowBackup="false"/);
  });

  test('the Android release declares only the expected permissions', () => {
    assert.deepEqual(listPermissions('main', false), ALLOWED_PERMISSIONS);
  });

  test('the Android release removes network, push, storage and overlay permissions from libraries', () => {
    assert.deepEqual(listPermissions('main', true), BLOCKED_PERMISSIONS);
  });

  test('Android debug builds can reach Metro', () => {
    assert.ok(listPermissions('debug', false).includes('INTERNET'));
  });

  test('iOS has no push or iCloud entitlement', () => {
    assert.doesNotMatch(readOutput('ios/Startline/Startline.entitlements'), /aps-environment|icloud/i);
  });

  test('iOS has no background mode', () => {
    assert.doesNotMatch(readOutput('ios/Startline/Info.plist'), /UIBackgroundModes/);
  });

  test('iOS excludes the database directory from backups', () => {
    assert.match(readOutput('ios/Startline/AppDelegate.swift'), /"SQLite"[\s\S]*isExcludedFromBackup = true/);
  });
});
