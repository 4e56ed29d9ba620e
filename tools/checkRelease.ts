// Checks the bundles and native projects. Run after `expo export --source-maps` and `expo prebuild`.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE', // To say "Connect to the internet to unlock."
  'INTERNET', // To buy and restore.
  'RECORD_AUDIO', // Karaoke and greetings.
  'WRITE_EXTERNAL_STORAGE', // Save to Photos, up to Android 10.
];
const IOS_PERMISSIONS = [
  'LocalNetwork', // Development builds find Metro with it; a build phase strips it from releases.
  'Microphone',
  'PhotoLibrary', // Never asked for, but App Review wants it because a library links the API.
  'PhotoLibraryAdd',
];

const ANDROID_FILE_TYPES = [
  'application/ogg',
  'application/x-zip-compressed',
  'application/zip',
  'audio/*',
  'video/*',
];
const IOS_FILE_TYPES = ['public.audio', 'public.movie', 'public.zip-archive'];

/** What a remote, a keyboard, a display or a setting changes. Each would otherwise end the show. */
const ANDROID_CONFIG_CHANGES = [
  'colorMode',
  'density',
  'fontScale',
  'keyboard',
  'layoutDirection',
  'locale',
  'navigation',
  'orientation',
  'touchscreen',
];

const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
const infoPlist = readFileSync('ios/SingingPumpkinVideo/Info.plist', 'utf8');

const matches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]).sort();

function checkBundle(platform: string) {
  const folder = `dist/_expo/static/js/${platform}`;
  const sources = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap<string>((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
  assert(sources.includes('/src/App.tsx'), `The ${platform} bundle's sources weren't found`);
  const strays = sources.filter((source) => /^\/(dev|server|test|tools)\//.test(source));
  assert.deepEqual(strays, []);
}

function checkAndroidManifest() {
  const askedFor = /android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
  assert.deepEqual(matches(manifest, askedFor), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
}

function checkInfoPlist() {
  assert.deepEqual(matches(infoPlist, /<key>NS(\w+)UsageDescription</g), IOS_PERMISSIONS);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  const project = readFileSync('ios/SingingPumpkinVideo.xcodeproj/project.pbxproj', 'utf8');
  assert.match(project, /Strip Local Network Keys for Release/);
}

function checkAndroidWaysIn() {
  const filters = manifest.match(/<intent-filter.*?<\/intent-filter>/gs) ?? [];
  function typesFor(action: string) {
    const ofAction = filters.filter((filter) =>
      filter.includes(`android.intent.action.${action}"`),
    );
    return matches(ofAction.join(), /mimeType="(.+?)"/g);
  }
  assert.deepEqual(typesFor('VIEW'), ANDROID_FILE_TYPES);
  assert.deepEqual(typesFor('SEND_MULTIPLE'), ANDROID_FILE_TYPES);
  assert.deepEqual(typesFor('SEND'), [...ANDROID_FILE_TYPES, 'text/plain'].sort());
  // Or a share would start a second copy of the app's screens.
  assert.match(manifest, /android:launchMode="singleTask"/);
}

function checkIosWaysIn() {
  const read = (target: string, file: string) => readFileSync(`ios/${target}/${file}`, 'utf8');
  for (const target of ['SingingPumpkinVideo', 'expo-sharing-extension']) {
    const plist = read(target, 'Info.plist');
    for (const type of IOS_FILE_TYPES) assert(plist.includes(type), `${target} lacks ${type}`);
    assert.match(read(target, `${target}.entitlements`), /application-groups/);
  }
  assert.match(read('expo-sharing-extension', 'Info.plist'), /Singing Pumpkin Video/);
  // The app moves the file that it is handed, which must therefore be a copy.
  assert.match(infoPlist, /InPlace<\/key>\s*<false/);
}

function checkAndroidConfigChanges() {
  const handled = /android:configChanges="(.+?)"/.exec(manifest)?.[1]?.split('|');
  for (const change of ANDROID_CONFIG_CHANGES) {
    assert(handled?.includes(change), `A change of ${change} would restart the activity`);
  }
}

function checkAndroidBuild() {
  const properties = readFileSync('android/gradle.properties', 'utf8');
  // The video library's FFmpeg is built for no others.
  assert.match(properties, /^reactNativeArchitectures=armeabi-v7a,arm64-v8a$/m);
  assert.match(properties, /^disableAudioapiFFmpeg=true$/m);
  assert.match(properties, /^disableAudioapiStaticExternalLibs=true$/m);
}

function checkIosBuild() {
  const podfile = readFileSync('ios/Podfile', 'utf8');
  assert.match(podfile, /^ENV\['DISABLE_AUDIOAPI_FFMPEG'\] = '1'$/m);
  assert.match(podfile, /^ENV\['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'\] = '1'$/m);
}

function checkIosMirroring() {
  // A scene for the external display would take the place of mirroring.
  assert.deepEqual(matches(infoPlist, /<key>UIWindowSceneSessionRole(\w+)</g), ['Application']);
  // Or Expo links its own build of the library, without our patch.
  const linking = execSync('npx expo-modules-autolinking resolve --platform apple --json');
  assert.deepEqual(JSON.parse(String(linking)).configuration?.buildFromSource, [
    'react-native-screens',
  ]);
}

checkBundle('ios');
checkBundle('android');
checkAndroidManifest();
checkInfoPlist();
checkAndroidWaysIn();
checkIosWaysIn();
checkAndroidConfigChanges();
checkAndroidBuild();
checkIosBuild();
checkIosMirroring();
console.log('The release holds only the app, and asks only for what it uses.');
