import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { accounts } from '../../dev/accounts.json';
import { BUILD_TIMEOUT_MS, runExpo } from './expoCli';

const OUTPUT_DIRECTORY = 'build/bundles';

function readBundleFile(platform, extension) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  return readFileSync(path.join(directory, fileName));
}

function listSources(platform) {
  return JSON.parse(readBundleFile(platform, '.map').toString()).sources;
}

beforeAll(async () => {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await runExpo(['export', ...platforms, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
}, BUILD_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it('contains the native adapters', () => {
    expect(listSources(platform)).toContain('/src/platform/native/fileSystem.ts');
  });

  it('contains no module from dev/, test/ or a browser library', () => {
    const forbiddenPattern = /^\/(dev|test|e2e)\/|node_modules\/(leaflet|react-native-web|exifr)\//;

    expect(listSources(platform).filter((source) => forbiddenPattern.test(source))).toEqual([]);
  });

  it.each(accounts.map((account) => account.email))('lacks the test login %s', (email) => {
    expect(readBundleFile(platform, '.hbc').includes(email)).toBe(false);
  });

  it('contains no locale but English', () => {
    const localePattern = /\/locales?\/(?!en\b|_lib\/)/;

    expect(listSources(platform).filter((source) => localePattern.test(source))).toEqual([]);
  });

  it('has four text fonts and one icon font', () => {
    const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));

    const fonts = metadata.fileMetadata[platform].assets.filter((asset) => asset.ext === 'ttf');

    expect(fonts).toHaveLength(5);
  });
});
