import { readdirSync } from 'node:fs';
import * as z from 'zod';
import { dependencies, devDependencies } from '../../../package.json';
import type { Platform } from './bundle';
import { runInScratchFolder, runReactNativeScript } from './run';

/** Earlier ones open Simulator.app, which Xcode 27 no longer has. */
const OLDEST_CLI = '20.2.0';

const onEachPlatform = z.object({ ios: z.object({}).nullish(), android: z.object({}).nullish() });
const autolinking = z.object({
  project: onEachPlatform,
  dependencies: z.record(z.string(), z.object({ platforms: onEachPlatform })),
});

const needsLinking = (library: string) =>
  library !== 'react-native' &&
  readdirSync(`node_modules/${library}`).some(file => file.endsWith('.podspec'));

export function findCliProblems() {
  const version = devDependencies['@react-native-community/cli'];
  const isTooOld = version.localeCompare(OLDEST_CLI, 'en', { numeric: true }) < 0;
  return isTooOld ? [`${version} is older than ${OLDEST_CLI}`] : [];
}

export async function findAutolinkingProblems(platform: Platform) {
  const found = autolinking.parse(JSON.parse(await runReactNativeScript('cli.js', 'config')));
  if (!found.project[platform]) return [`React Native finds no project in ${platform}/`];
  return Object.keys(dependencies)
    .filter(library => needsLinking(library) && !found.dependencies[library]?.platforms[platform])
    .map(library => `${library} is not linked`);
}

export const findCodegenProblems = (platform: Platform) =>
  runInScratchFolder(async folder => {
    await runReactNativeScript(
      'scripts/generate-codegen-artifacts.js',
      `--path=${process.cwd()}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${folder}`,
      '--forceOutputPath',
    );
    const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
    return files.some(file => file.endsWith('.h')) ? [] : ['No native code was generated'];
  });
