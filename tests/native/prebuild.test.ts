import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import {
  APPLE_TEAM_ID,
  findAndroidLibraryDirectories,
  prebuildProjectCopy,
  resolveAutolinkedModules,
} from './support/prebuild';
import { findCaptures, sortUnique } from './support/source-files';

const MODULE_SOURCE_DIRECTORY = 'modules/system-keyboard/android/src/main';
const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': ['group.app.takhti'] };

let projectDirectory;

beforeAll(() => {
  projectDirectory = prebuildProjectCopy();
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

const resolvePath = (...segments) => path.resolve(projectDirectory, ...segments);
const readText = (filePath) => readFileSync(resolvePath(filePath), 'utf8');
const readXml = (filePath) => XML.parseXMLAsync(readText(filePath));
const readPlist = (filePath) => plist.parse(readText(filePath));

describe('Android', () => {
  let manifest;
  let application;
  let service;

  beforeAll(async () => {
    ({ manifest } = await readXml('android/app/src/main/AndroidManifest.xml'));
    [application] = manifest.application;
    service = application.service.find(({ $ }) => $['android:name'].endsWith('.KeyboardService'));
  });

  const readXmlResource = (reference) => readXml(`${MODULE_SOURCE_DIRECTORY}/res/${reference.slice(1)}.xml`);

  test('only the system can bind the service', () => {
    expect(service.$['android:permission']).toBe('android.permission.BIND_INPUT_METHOD');
  });

  test('the service is exported as an input method', () => {
    expect(service.$['android:exported']).toBe('true');
    expect(service['intent-filter'][0].action[0].$['android:name']).toBe('android.view.InputMethod');
  });

  test('the service names a Kotlin class of the module', () => {
    const classPath = service.$['android:name'].replaceAll('.', '/');

    expect(readText(`${MODULE_SOURCE_DIRECTORY}/java/${classPath}.kt`)).toContain(
      'class KeyboardService : InputMethodService()',
    );
  });

  test('the keyboard is listed as Takhti', () => {
    expect(service.$['android:label']).toBe('@string/app_name');
    expect(readText('android/app/src/main/res/values/strings.xml')).toContain(
      '<string name="app_name">Takhti</string>',
    );
  });

  test('the metadata declares one ASCII-capable subtype', async () => {
    const metadata = service['meta-data'].find(({ $ }) => $['android:name'] === 'android.view.im');

    const resource = await readXmlResource(metadata.$['android:resource']);

    expect(resource['input-method'].subtype).toMatchObject([{ $: { 'android:isAsciiCapable': 'true' } }]);
  });

  test('the settings Activity of the keyboard is the main Activity', async () => {
    const [namespace] = findCaptures(readText('android/app/build.gradle'), /namespace\W+([\w.]+)/g);

    const resource = await readXmlResource('@xml/input_method');

    expect(resource['input-method'].$['android:settingsActivity']).toBe(
      namespace + application.activity[0].$['android:name'],
    );
  });

  test('backup is off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('device-to-device transfer excludes the stores', async () => {
    const resource = await readXmlResource(application.$['android:dataExtractionRules']);

    expect(resource['data-extraction-rules']['device-transfer'][0].exclude).toEqual([
      { $: { domain: 'file', path: '.' } },
    ]);
  });

  test('the app and its libraries request only the permissions that a feature uses', async () => {
    const libraryManifestPaths = findAndroidLibraryDirectories(projectDirectory)
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const libraryManifests = (await Promise.all(libraryManifestPaths.map(readXml))).map(
      (xml) => xml.manifest,
    );

    const elements = [manifest, ...libraryManifests].flatMap((root) => root['uses-permission'] ?? []);
    const removedNames = elements
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(({ $ }) => $['android:name']);
    const mergedNames = elements
      .map(({ $ }) => $['android:name'])
      .filter((name) => !removedNames.includes(name));

    expect(sortUnique(mergedNames)).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('release builds run the R8 optimizer, which removes the debug logs of dictated text', () => {
    expect(readText('android/gradle.properties')).toContain('android.enableMinifyInReleaseBuilds=true');
    expect(readText('android/app/build.gradle')).toContain('proguard-android-optimize.txt');
  });

  test('the theme gives text inputs a shadow that widens their clip', async () => {
    const { resources } = await readXml('android/app/src/main/res/values/styles.xml');
    const findByName = (elements, name) => elements.find(({ $ }) => $.name === name);

    const reference = findByName(findByName(resources.style, 'AppTheme').item, 'editTextStyle')._;
    const style = findByName(resources.style, reference.replace('@style/', ''));

    expect(style.$.parent).toBe('Widget.AppCompat.EditText');
    expect(Number(findByName(style.item, 'android:shadowDx')._)).toBeGreaterThan(0);
  });

  test('the text and icon fonts are registered without an Activity', () => {
    const source = readText('android/app/src/main/java/app/takhti/MainApplication.kt');

    expect(findCaptures(source, /addCustomFont\(this, "([\w-]+)"/g)).toEqual([
      'NotoNaskhArabic-Regular',
      'NotoNastaliqUrdu-Regular',
      'ionicons',
    ]);
  });

  test('the module is autolinked', () => {
    const modules = resolveAutolinkedModules(projectDirectory, 'android');

    expect(JSON.stringify(modules)).toContain('"app.takhti.systemkeyboard.SystemKeyboardModule"');
  });
});

describe('iOS', () => {
  function findTarget(targetName) {
    const project = XcodeProject.open(resolvePath('ios/Takhti.xcodeproj/project.pbxproj'));
    return project.rootObject.props.targets.find(({ props }) => props.name === targetName);
  }

  const getBuildSettings = (targetName) =>
    findTarget(targetName).getDefaultConfiguration().props.buildSettings;
  const readEntitlements = (targetName) =>
    readPlist(`ios/${getBuildSettings(targetName).CODE_SIGN_ENTITLEMENTS}`);

  test('the app embeds the extension', () => {
    const embedPhase = findTarget('Takhti').props.buildPhases.find(
      ({ props }) => props.name === 'Embed Foundation Extensions',
    );

    expect(embedPhase.props.files.map(({ props }) => props.fileRef.props.path)).toEqual([
      'TakhtiKeyboard.appex',
    ]);
  });

  test('the extension target has its identifier, name and deployment target', () => {
    expect(getBuildSettings('TakhtiKeyboard')).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'app.takhti.keyboard',
      INFOPLIST_KEY_CFBundleDisplayName: 'Takhti',
      IPHONEOS_DEPLOYMENT_TARGET: 16.4,
    });
  });

  test.each(['Takhti', 'TakhtiKeyboard'])('%s is signed by the team in APPLE_TEAM_ID', (targetName) => {
    expect(getBuildSettings(targetName).DEVELOPMENT_TEAM).toBe(APPLE_TEAM_ID);
  });

  test.each(['Takhti', 'TakhtiKeyboard'])('the only entitlement of %s is the App Group', (targetName) => {
    expect(readEntitlements(targetName)).toEqual(APP_GROUP_ENTITLEMENT);
  });

  test('the extension is an ASCII-capable Urdu keyboard without Full Access', () => {
    expect(readPlist(`ios/${getBuildSettings('TakhtiKeyboard').INFOPLIST_FILE}`).NSExtension).toMatchObject({
      NSExtensionPointIdentifier: 'com.apple.keyboard-service',
      NSExtensionAttributes: { IsASCIICapable: true, PrimaryLanguage: 'ur-PK', RequestsOpenAccess: false },
    });
  });

  test('the extension has its bundle, its language data and the fonts that it declares', () => {
    const { UIAppFonts } = readPlist('targets/keyboard/Info.plist');
    const languageFileNames = ['urdu.json', 'english.json', 'emoji.json'];
    const textFileNames = languageFileNames.flatMap((fileName) =>
      findCaptures(readText(`targets/keyboard/assets/${fileName}`), /"textFileName":"([^"]+)"/g),
    );

    expect(sortUnique(readdirSync(resolvePath('targets/keyboard/assets')))).toEqual(
      sortUnique(['keyboard.jsbundle', ...languageFileNames, ...textFileNames, ...UIAppFonts]),
    );
  });

  test.each([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ])('%s is not a library default', (key) => {
    expect(readPlist('ios/Takhti/Info.plist')[key]).toMatch(/^Takhti /);
  });

  test('the app has no background modes', () => {
    expect(readPlist('ios/Takhti/Info.plist')).not.toHaveProperty('UIBackgroundModes');
  });

  test('MMKV stays outside the App Group', () => {
    expect(readPlist('ios/Takhti/Info.plist')).not.toHaveProperty('AppGroupIdentifier');
  });

  test('the module is autolinked', () => {
    const modules = resolveAutolinkedModules(projectDirectory, 'apple');

    expect(JSON.stringify(modules)).toContain('"SystemKeyboardModule"');
  });
});
