import { readFileSync } from 'node:fs';
import { DATABASE_FILE } from '../../../services/Services';
import { IMAGE_FOLDERS } from '../../../services/storage/images';
import { ERASE_NOTE, WALLET_COPY } from '../../../services/storage/walletFiles';
import type { Platform } from './bundle';

/** Text that a file must hold, and what goes wrong on a phone without it. */
type Rule = { file: string; needs: string[]; otherwise: string };

const RULES: Record<Platform, Rule[]> = {
  ios: [
    {
      file: 'ios/Linnet/Info.plist',
      needs: ['UIApplicationSceneManifest', '$(PRODUCT_MODULE_NAME).SceneDelegate'],
      otherwise: 'iOS 27 stops the app at launch',
    },
    {
      file: 'ios/Linnet.xcodeproj/project.pbxproj',
      needs: ['/* SceneDelegate.swift in Sources */,'],
      otherwise: 'the scene delegate is not compiled',
    },
    {
      file: 'ios/Linnet/SceneDelegate.swift',
      needs: ['UIWindow(windowScene:', 'startReactNative(', 'appDelegate.window = window'],
      otherwise: 'React Native has no window',
    },
    {
      file: 'ios/Podfile',
      needs: ['installer.pods_project.targets', '  raise_deployment_targets(installer)'],
      otherwise: "Xcode 27 refuses the pods' resource bundles",
    },
    {
      file: 'ios/Linnet/Info.plist',
      needs: [
        'NSCameraUsageDescription',
        'NSMicrophoneUsageDescription',
        'NSPhotoLibraryUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
      ],
      otherwise: 'iOS stops the app when it asks',
    },
    {
      file: 'ios/Linnet/AppDelegate.swift',
      needs: ['isExcludedFromBackup = false'],
      otherwise: 'an updated app stays out of backups',
    },
    {
      file: 'dev/phone.tsx',
      needs: ['findBackendUrl(scriptURL)'],
      otherwise: 'a debug build without Metro fails with no reason given',
    },
  ],
  android: [
    {
      file: 'android/app/src/main/AndroidManifest.xml',
      needs: ['allowBackup="true"', 'backupAgent=".LinnetBackupAgent"', 'fullBackupOnly="true"'],
      otherwise: 'a new phone starts with an empty Museum',
    },
    {
      file: 'android/app/src/main/java/app/linnet/LinnetBackupAgent.kt',
      needs: [DATABASE_FILE, WALLET_COPY, ERASE_NOTE, ...IMAGE_FOLDERS].map(name => `"${name}"`),
      otherwise: 'it is not backed up',
    },
    {
      file: 'android/app/src/main/AndroidManifest.xml',
      needs: [
        'READ_EXTERNAL_STORAGE" tools:node="remove"',
        'WRITE_EXTERNAL_STORAGE" tools:node="remove"',
      ],
      otherwise: 'blob-util adds a permission that the app does not need',
    },
  ],
};

export const findBrokenRules = (platform: Platform) =>
  RULES[platform].flatMap(({ file, needs, otherwise }) => {
    const content = readFileSync(file, 'utf8');
    return needs
      .filter(text => !content.includes(text))
      .map(text => `${file} lacks ${text}, so ${otherwise}`);
  });
