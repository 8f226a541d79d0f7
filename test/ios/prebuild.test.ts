import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import appJson from '../../app.json';
import { stageResources } from '../../tools/ios/stage-resources';
import { BUNDLE_PATH, DICTIONARY_PATH, MANIFEST_PATH, PROJECT_ROOT } from '../../tools/paths';
import { runExpo } from './run-expo';

const BUNDLE_IDENTIFIER = 'com.example.test';
const TEAM_ID = 'ABCDE12345';
const PREBUILD_INPUTS = [
  'package.json',
  'app.json',
  'app.config.ts',
  'assets',
  'modules/engine/expo-module.config.json',
  'modules/engine/ios',
];

let projectCopy: string;
let iosDirectory: string;
let extensionDirectory: string;
let app: PBXNativeTarget;
let extension: PBXNativeTarget;

// Prebuild replaces ios/, so it runs on a copy of the project.
beforeAll(async () => {
  projectCopy = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  iosDirectory = path.join(projectCopy, 'ios');
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectCopy, input), {
      recursive: true,
      filter: (source) => path.basename(source) !== 'generated',
    });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'));
  await stageResources(projectCopy);
  await runExpo('cli', ['prebuild', '--platform', 'ios', '--no-install'], {
    cwd: projectCopy,
    env: { IOS_BUNDLE_IDENTIFIER: BUNDLE_IDENTIFIER, APPLE_TEAM_ID: TEAM_ID },
  });

  const [projectName] = readdirSync(iosDirectory).filter((name) => name.endsWith('.xcodeproj'));
  const { rootObject } = XcodeProject.open(path.join(iosDirectory, projectName, 'project.pbxproj'));
  [app, extension] = rootObject.props.targets.filter(PBXNativeTarget.is);

  // Xcode builds every file in a synchronized group's directory into the target.
  const [group] = extension.props.fileSystemSynchronizedGroups ?? [];
  const [parentGroup] = rootObject.props.mainGroup
    .getChildGroups()
    .filter((candidate) => candidate.props.children.includes(group));
  extensionDirectory = path.join(iosDirectory, `${parentGroup.props.path}/${group.props.path}`);
});

afterAll(() => rmSync(projectCopy, { recursive: true, force: true }));

function readPlist(...pathSegments: string[]) {
  return plist.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

function getBuildSettings(target: PBXNativeTarget) {
  return target.getDefaultConfiguration().props.buildSettings;
}

function readInfoPlist(target: PBXNativeTarget) {
  return readPlist(iosDirectory, getBuildSettings(target).INFOPLIST_FILE);
}

function readExtensionSource() {
  return readdirSync(extensionDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.swift'))
    .map((name) => readFileSync(path.join(extensionDirectory, name), 'utf8'))
    .join('\n')
    .replace(/^\s*\/\/.*$/gm, '');
}

describe('the app target', () => {
  test('embeds the extension in its PlugIns directory', () => {
    const plugInsDirectoryCode = 13;
    const phase = app.getBuildPhase(PBXCopyFilesBuildPhase)?.props;
    expect(phase?.dstSubfolderSpec).toBe(plugInsDirectoryCode);
    expect(phase?.files.map((file) => file.props.fileRef?.uuid)).toEqual([
      extension.props.productReference?.uuid,
    ]);
  });

  test('depends on the extension target', () => {
    expect(app.getDependencyForTarget(extension)).toBeDefined();
  });

  test('adopts the scene lifecycle', () => {
    expect(readInfoPlist(app)).toHaveProperty('UIApplicationSceneManifest');
  });

  test('asks for no permission', () => {
    const keys = Object.keys(readInfoPlist(app));
    expect(keys.filter((key) => /UsageDescription|Bonjour/.test(key))).toEqual([]);
  });

  test('has no App Group or other entitlement', () => {
    expect(readPlist(iosDirectory, `${getBuildSettings(app).CODE_SIGN_ENTITLEMENTS}`)).toEqual({});
  });

  test('declares in its privacy manifest why it reads the active keyboards', () => {
    expect(readPlist(iosDirectory, app.props.name, 'PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [{ NSPrivacyAccessedAPITypeReasons: ['3EC4.1'] }],
    });
  });

  test('links the engine module', async () => {
    const output = await runExpo('autolinking', ['resolve', '--platform', 'apple', '--json'], {
      cwd: projectCopy,
    });
    expect(JSON.parse(output).modules).toContainEqual(
      expect.objectContaining({
        swiftModuleNames: ['RoEngine'],
        modules: [expect.objectContaining({ class: 'EngineModule' })],
      }),
    );
  });
});

describe('both targets', () => {
  test('take their bundle identifiers from one setting', () => {
    expect(getBuildSettings(app).PRODUCT_BUNDLE_IDENTIFIER).toBe(BUNDLE_IDENTIFIER);
    expect(getBuildSettings(extension).PRODUCT_BUNDLE_IDENTIFIER).toBe(
      `${BUNDLE_IDENTIFIER}.keyboard`,
    );
  });

  test('take their team from one setting', () => {
    expect(getBuildSettings(app).DEVELOPMENT_TEAM).toBe(TEAM_ID);
    expect(getBuildSettings(extension).DEVELOPMENT_TEAM).toBe(TEAM_ID);
  });

  test('have the same version and build number', () => {
    const { MARKETING_VERSION, CURRENT_PROJECT_VERSION } = getBuildSettings(extension);
    expect(readInfoPlist(app)).toMatchObject({
      CFBundleShortVersionString: MARKETING_VERSION,
      CFBundleVersion: String(CURRENT_PROJECT_VERSION),
    });
  });

  test.each(['IPHONEOS_DEPLOYMENT_TARGET', 'TARGETED_DEVICE_FAMILY'] as const)(
    'have the same %s',
    (name) => {
      expect(getBuildSettings(extension)).toHaveProperty(name, getBuildSettings(app)[name]);
    },
  );
});

describe('the extension target', () => {
  test('is a Romanian keyboard without Full Access', () => {
    expect(readInfoPlist(extension).NSExtension).toMatchObject({
      NSExtensionPointIdentifier: 'com.apple.keyboard-service',
      NSExtensionAttributes: {
        PrimaryLanguage: 'ro-RO',
        IsASCIICapable: true,
        RequestsOpenAccess: false,
      },
    });
  });

  test('defines its principal class', () => {
    const { NSExtensionPrincipalClass } = readInfoPlist(extension).NSExtension;
    const className = NSExtensionPrincipalClass.replace('$(PRODUCT_MODULE_NAME).', '');
    expect(readExtensionSource()).toContain(`class ${className}: UIInputViewController`);
  });

  test("has the app's display name", () => {
    expect(getBuildSettings(extension).INFOPLIST_KEY_CFBundleDisplayName).toBe(appJson.expo.name);
  });

  test('copies the directory of built files as a folder reference', () => {
    const [group] = extension.props.fileSystemSynchronizedGroups ?? [];
    expect(group.props.explicitFolders).toEqual(['assets/generated']);
  });

  describe.each(
    [BUNDLE_PATH, DICTIONARY_PATH, MANIFEST_PATH].map((file) => [path.basename(file), file]),
  )('%s', (fileName, builtPath) => {
    test('is a copy of the built file', () => {
      const resource = readFileSync(path.join(extensionDirectory, 'assets/generated', fileName));
      expect(resource.equals(readFileSync(builtPath))).toBe(true);
    });

    test('is the name that the runtime opens', () => {
      expect(readExtensionSource()).toContain(`"${fileName}"`);
    });
  });

  test('has no App Group or other entitlement', () => {
    expect(getBuildSettings(extension)).not.toHaveProperty('CODE_SIGN_ENTITLEMENTS');
  });

  test('links zlib in every configuration', () => {
    for (const { props } of extension.props.buildConfigurationList.props.buildConfigurations) {
      expect(props.buildSettings.OTHER_LDFLAGS).toContain('-lz');
    }
  });

  test('links no pod', () => {
    expect(readFileSync(path.join(iosDirectory, 'Podfile'), 'utf8')).not.toContain(
      extension.props.name,
    );
  });

  test('has no script phase that bundles React Native', () => {
    const phaseTypes = extension.props.buildPhases.map((phase) => phase.props.isa);
    expect(phaseTypes).not.toContain('PBXShellScriptBuildPhase');
  });

  test('imports only system modules', () => {
    expect(new Set(readExtensionSource().match(/(?<=^import )\w+/gm))).toEqual(
      new Set(['AudioToolbox', 'Foundation', 'JavaScriptCore', 'UIKit', 'os', 'zlib']),
    );
  });

  test('calls no network API', () => {
    expect(readExtensionSource().match(/URLSession|URLRequest|URL\(string|socket/gi)).toBeNull();
  });

  test('calls no API that its privacy manifest would have to declare', () => {
    const requiredReasonApis =
      /UserDefaults|activeInputModes|systemUptime|mach_absolute_time|\b[fl]?stat\w{0,3}\(|(?:creation|modification)Date/gi;
    const manifest = readPlist(extensionDirectory, 'PrivacyInfo.xcprivacy');
    expect(manifest.NSPrivacyAccessedAPITypes).toEqual([]);
    expect(readExtensionSource().match(requiredReasonApis)).toBeNull();
  });
});
