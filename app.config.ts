import { writeFileSync } from 'node:fs';

import { XcodeProject } from '@bacons/xcode';
import { build as serializeProject } from '@bacons/xcode/json';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { IOSConfig, withFinalizedMod } from 'expo/config-plugins';

/** The app's identifier. The keyboard extension's is this one plus `.keyboard`. */
const BUNDLE_IDENTIFIER = process.env.IOS_BUNDLE_IDENTIFIER || 'ro.tastatura.app';
/** Signs both targets. The simulator needs none. */
const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID || undefined;

/** Links zlib, which checksums the dictionary. apple-targets can link only frameworks. */
function withZlibInExtension(config: ExpoConfig): ExpoConfig {
  return withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot);
      const project = XcodeProject.open(projectPath);
      const extension = project.rootObject.getNativeTarget('com.apple.product-type.app-extension');
      if (extension === null) throw new Error(`${projectPath} has no app extension target.`);
      extension.setBuildSetting('OTHER_LDFLAGS', ['$(inherited)', '-lz']);
      writeFileSync(projectPath, serializeProject(project.toJSON()));
      return modConfig;
    },
  ]);
}

/** Extends app.json with the native iOS build: signing, the extension and the privacy manifest. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  return withZlibInExtension({
    ...(config as ExpoConfig),
    ios: {
      ...config.ios,
      bundleIdentifier: BUNDLE_IDENTIFIER,
      appleTeamId: APPLE_TEAM_ID,
      config: { ...config.ios?.config, usesNonExemptEncryption: false },
      // `pod install` adds the reasons of React Native and of the other pods.
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: [
          {
            NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryActiveKeyboards',
            // A custom keyboard's app checks whether that keyboard is enabled.
            NSPrivacyAccessedAPITypeReasons: ['3EC4.1'],
          },
        ],
      },
    },
    plugins: [
      ...(config.plugins ?? []),
      // Without the scene lifecycle, an app built with Xcode 27 crashes at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['@bacons/apple-targets', { root: './modules/engine/ios' }],
    ],
  });
}
