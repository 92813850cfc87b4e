// Checks the generated native projects and the phone bundles. `npm run check:release` generates both, then runs this.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');

const readText = (filePath) => fs.readFileSync(filePath, 'utf8');

const listFiles = (directory, suffix) =>
  fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(suffix))
    .map((name) => path.join(directory, name));

const readPermissionTags = (filePath) => readText(filePath).match(/<uses-permission[^>]*>/g) ?? [];
const getPermissionName = (tag) => /android:name="[\w.]*\.(\w+)"/.exec(tag)[1];

test('an Android release asks only for the camera, photos and haptics', () => {
  const packageManifests = Object.keys(require('../../package-lock.json').packages).map((directory) =>
    path.join(directory, 'android/src/main/AndroidManifest.xml'),
  );
  const manifests = [
    ...packageManifests.filter(fs.existsSync),
    'android/app/src/main/AndroidManifest.xml',
    'android/app/src/release/AndroidManifest.xml',
  ];
  const tags = manifests.flatMap(readPermissionTags);
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getPermissionName);
  const names = new Set(tags.map(getPermissionName).filter((name) => !removedNames.includes(name)));
  assert.deepEqual([...names].sort(), ['CAMERA', 'READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

test('Android keeps the data out of its cloud backup', () => {
  assert.match(readText('android/app/src/main/AndroidManifest.xml'), /android:allowBackup="false"/);
});

test('iOS asks only for the camera and photos, in every language', () => {
  const filePaths = ['ios/Curiary/Info.plist', ...listFiles('ios', 'InfoPlist.strings')];
  assert.equal(filePaths.length, 4);
  for (const filePath of filePaths) {
    assert.deepEqual(readText(filePath).match(/NS\w+UsageDescription/g), [
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  }
});

test('iOS keeps the data out of iCloud’s backup', () => {
  assert.match(readText('ios/Curiary/AppDelegate.swift'), /isExcludedFromBackup = true/);
});

test('the iOS gallery patch is applied', () => {
  assert.match(
    readText('node_modules/expo-image-picker/ios/MediaHandler.swift'),
    /if options\.mediaTypes\.contains\(\.livePhotos\) && /,
  );
});

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle holds the app and nothing from dev/`, () => {
    const sources = listFiles(`dist/_expo/static/js/${platform}`, '.map').flatMap(
      (filePath) => JSON.parse(readText(filePath)).sources,
    );
    const ownSources = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(ownSources.some((source) => source.endsWith('src/device/sqlite.js')));
    assert.deepEqual(
      ownSources.filter((source) => /(^|\/)(dev|test|e2e|bench)\//.test(source)),
      [],
    );
  });
}
