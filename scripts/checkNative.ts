import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;

interface Autolinking {
  dependencies: Record<string, { platforms: Record<(typeof PLATFORMS)[number], object | null> }>;
}

function reactNative(...args: string[]): string {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { encoding: 'utf8' },
  );
  if (status !== 0) throw new Error(`react-native ${args.join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}

function hasNativeCode(library: string): boolean {
  return readdirSync(path.join('node_modules', library)).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );
}

function checkAutolinking(): void {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
    dependencies: Record<string, string>;
  };
  const libraries = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const linked = (JSON.parse(reactNative('config')) as Autolinking).dependencies;
  const missing = libraries.flatMap(name =>
    PLATFORMS.filter(platform => !linked[name]?.platforms[platform]).map(
      platform => `${name} (${platform})`,
    ),
  );
  if (missing.length > 0) throw new Error(`Not autolinked: ${missing.join(', ')}`);
  console.log(`${libraries.length} native libraries are autolinked on Android and iOS.`);
}

function checkCodegen(): void {
  const output = mkdtempSync(path.join(tmpdir(), 'lonsira-codegen-'));
  try {
    reactNative('codegen', '--platform=all', `--outputPath=${output}`);
    console.log('Codegen runs for Android and iOS.');
  } finally {
    rmSync(output, { recursive: true, force: true });
  }
}

/** Gradle reads the version from app.json, but Xcode keeps its own copy. */
function checkVersion(): void {
  const { version } = JSON.parse(readFileSync('app.json', 'utf8')) as { version: string };
  const project = readFileSync('ios/Lonsira.xcodeproj/project.pbxproj', 'utf8');
  for (const [, copy] of project.matchAll(/MARKETING_VERSION = (.+);/g)) {
    if (copy !== version)
      throw new Error(`The version is ${version} in app.json but ${copy} in the iOS project.`);
  }
  console.log(`The iOS project has the app's version, ${version}.`);
}

checkVersion();
checkAutolinking();
checkCodegen();
