import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { parse as parseXcodeProject } from '@bacons/xcode/json';
import plist from '@expo/plist';

const ROOT = resolve(__dirname, '../../..');
const INPUTS = ['app.config.ts', 'package.json', 'modules', 'targets', 'src/plugins', 'src/assets'];
const SETTINGS = {
  APP_BUNDLE_ID: 'org.test.earned',
  APP_APPLE_TEAM_ID: 'TEAM123456',
  APP_GROUP: 'group.org.test.shared',
};
const ENTITLEMENTS = {
  'com.apple.developer.family-controls': true,
  'com.apple.security.application-groups': ['group.org.test.shared'],
};
const EXTENSIONS = [
  ['ActivityMonitorExtension', 'com.apple.deviceactivity.monitor-extension'],
  ['ShieldAction', 'com.apple.ManagedSettings.shield-action-service'],
  ['ShieldConfiguration', 'com.apple.ManagedSettingsUI.shield-configuration-service'],
];
const MODULES = readdirSync(join(ROOT, 'modules'));

let project, xcode;

const read = (path) => readFileSync(join(project, path), 'utf8');
const readPlist = (path) => ({ ...plist.parse(read(path)) });
const run = (command, ...args) =>
  execFileSync(join(ROOT, 'node_modules/.bin', command), args, {
    cwd: project,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, ...SETTINGS, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

const findTarget = (name) =>
  Object.values(xcode.objects).find((it) => it.isa === 'PBXNativeTarget' && it.name === name);

/** The Debug and Release settings of a target, with what they inherit from the project. */
function buildSettings(targetName) {
  const configurations = (owner) =>
    xcode.objects[owner.buildConfigurationList].buildConfigurations.map((id) => xcode.objects[id]);
  const inherited = configurations(xcode.objects[xcode.rootObject]);
  return configurations(findTarget(targetName)).map(({ name, buildSettings: own }) => ({
    ...inherited.find((configuration) => configuration.name === name).buildSettings,
    ...own,
  }));
}

function reasonsByCategory(manifestPath) {
  return Object.fromEntries(
    readPlist(manifestPath).NSPrivacyAccessedAPITypes.map((api) => [
      api.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''),
      api.NSPrivacyAccessedAPITypeReasons,
    ])
  );
}

/** Syntax only: types need Apple's compiler. */
function parsesAsSwift(source) {
  const parser = new (require('tree-sitter'))();
  parser.setLanguage(require('tree-sitter-swift'));
  return !parser.parse(source).rootNode.hasError;
}

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'earned-time-prebuild-'));
  for (const path of INPUTS) cpSync(join(ROOT, path), join(project, path), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  run('expo', 'prebuild', '--no-install', '--template', require.resolve('expo/template.tgz'));
  xcode = parseXcodeProject(read('ios/EarnedTime.xcodeproj/project.pbxproj'));
});

afterAll(() => rmSync(project, { recursive: true }));

describe('the iPhone app', () => {
  test('embeds the three extensions and no others', () => {
    const embedded = findTarget('EarnedTime')
      .buildPhases.flatMap((id) => xcode.objects[id].files)
      .map((id) => xcode.objects[xcode.objects[id].fileRef].path)
      .filter((path) => path?.endsWith('.appex'));
    expect(embedded.sort()).toEqual(EXTENSIONS.map(([name]) => `${name}.appex`));
  });

  test('starts from a scene, as the iOS 27 SDK requires', () => {
    const manifest = readPlist('ios/EarnedTime/Info.plist').UIApplicationSceneManifest;
    expect(manifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
    const appDelegate = read('ios/EarnedTime/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toMatch(/UIWindow\(frame|startReactNative/);
  });

  test('may use Screen Time, and shares its app group with the library', () => {
    expect(readPlist('ios/EarnedTime/EarnedTime.entitlements')).toEqual(ENTITLEMENTS);
    for (const settings of buildSettings('EarnedTime')) {
      expect(settings).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: 'org.test.earned',
        REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP: 'group.org.test.shared',
      });
    }
  });

  test('gives its reasons for reading uptime and defaults, and does not track', () => {
    const manifest = 'ios/EarnedTime/PrivacyInfo.xcprivacy';
    expect(readPlist(manifest).NSPrivacyTracking).toBe(false);
    expect(reasonsByCategory(manifest)).toEqual({
      SystemBootTime: ['35F9.1'],
      UserDefaults: ['CA92.1', '1C8F.1'],
    });
  });

  test('gives reasons for the camera and motion, and none for the microphone or location', () => {
    const keys = Object.keys(readPlist('ios/EarnedTime/Info.plist'));
    expect(keys).toContain('NSCameraUsageDescription');
    expect(keys).toContain('NSMotionUsageDescription');
    expect(keys.filter((key) => /Microphone|Location/.test(key))).toEqual([]);
  });
});

describe.each(EXTENSIONS)('the %s extension', (name, extensionPoint) => {
  test('runs on every iOS version that the app does', () => {
    const versions = ['EarnedTime', name]
      .flatMap(buildSettings)
      .map((settings) => String(settings.IPHONEOS_DEPLOYMENT_TARGET));
    expect(versions).toEqual(['16.4', '16.4', '16.4', '16.4']);
  });

  test('is signed for Screen Time and the app group, under the configured ids', () => {
    for (const settings of buildSettings(name)) {
      expect(settings).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: `org.test.earned.${name}`,
        DEVELOPMENT_TEAM: 'TEAM123456',
        REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP: 'group.org.test.shared',
      });
      expect(readPlist(join('ios', settings.CODE_SIGN_ENTITLEMENTS))).toEqual(ENTITLEMENTS);
    }
  });

  test("has the library's sources, its extension point and a privacy manifest", () => {
    const info = readPlist(`targets/${name}/Info.plist`);
    expect(info.NSExtension.NSExtensionPointIdentifier).toBe(extensionPoint);
    expect(info).toHaveProperty('REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP');
    const principalClass = info.NSExtension.NSExtensionPrincipalClass.split('.').pop();
    const swift = read(`targets/${name}/${principalClass}.swift`);
    expect(swift).toContain(`class ${principalClass}:`);
    expect(parsesAsSwift(swift)).toBe(true);
    expect(read(`targets/${name}/Shared.swift`)).toBe(
      read('node_modules/react-native-device-activity/ios/Shared.swift')
    );
    expect(reasonsByCategory(`targets/${name}/PrivacyInfo.xcprivacy`)).toEqual({
      UserDefaults: ['1C8F.1'],
    });
  });
});

describe('the Android app', () => {
  test('needs Android 8 and stays out of backups', () => {
    expect(read('android/gradle.properties')).toMatch(/^android\.minSdkVersion=26$/m);
    expect(read('android/app/src/main/AndroidManifest.xml')).toContain('allowBackup="false"');
  });

  test('keeps only the camera, network and vibration permissions', () => {
    const permissions = (attributes) =>
      [
        ...read('android/app/src/main/AndroidManifest.xml').matchAll(
          new RegExp(`android\\.permission\\.(\\w+)"${attributes}/>`, 'g')
        ),
      ].map(([, permission]) => permission);
    expect(permissions('')).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
    expect(permissions(' tools:node="remove"')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("has our icon and not the template's launch picture", () => {
    const resources = 'android/app/src/main/res';
    expect(existsSync(join(project, resources, 'mipmap-anydpi-v26/ic_launcher.xml'))).toBe(true);
    expect(read(`${resources}/values/styles.xml`)).not.toContain('splashscreen_logo');
  });
});

describe('our native modules', () => {
  const swiftFiles = (name) =>
    readdirSync(join(project, 'modules', name, 'ios'))
      .filter((file) => file.endsWith('.swift'))
      .map((file) => `modules/${name}/ios/${file}`);

  test('are the clock, speech and StoreKit, and are linked beside Screen Time', () => {
    const { modules } = JSON.parse(
      run('expo-modules-autolinking', 'resolve', '-p', 'apple', '--json')
    );
    const linked = (name) => modules.find(({ packageName }) => packageName === name);
    expect(MODULES).toEqual(['clock', 'speech', 'store-kit']);
    expect(linked('react-native-device-activity')).toBeDefined();
    for (const name of MODULES) {
      const swift = swiftFiles(name).map(read).join('\n');
      expect(linked(name).pods).toHaveLength(1);
      expect(swift).toContain(`class ${linked(name).modules[0].class}: Module`);
    }
  });

  test.each(MODULES)('%s has the name and functions that its TypeScript expects', (name) => {
    const swift = swiftFiles(name).map(read).join('\n');
    const typescript = read(`modules/${name}/index.ts`);
    expect(typescript).toContain(`('${/Name\("(\w+)"\)\n/.exec(swift)[1]}')`);
    const functions = [...swift.matchAll(/Function\("(\w+)"/g)].map(([, it]) => it);
    expect(functions).not.toEqual([]);
    for (const it of functions) expect(typescript).toContain(`${it}(`);
  });

  test.each(MODULES)('the Swift of %s parses', (name) => {
    expect(parsesAsSwift('func broken( {')).toBe(false);
    expect(swiftFiles(name).filter((file) => !parsesAsSwift(read(file)))).toEqual([]);
  });
});
