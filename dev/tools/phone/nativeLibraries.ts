import { readdirSync } from 'node:fs';
import * as z from 'zod';
import { dependencies } from '../../../package.json';
import type { Platform } from './bundle';
import { inScratchFolder, runReactNativeScript } from './run';

const onEachPlatform = z.object({ ios: z.object({}).nullish(), android: z.object({}).nullish() });
const autolinking = z.object({
  project: onEachPlatform,
  dependencies: z.record(z.string(), z.object({ platforms: onEachPlatform })),
});

const needsLinking = (library: string) =>
  library !== 'react-native' &&
  readdirSync(`node_modules/${library}`).some(file => file.endsWith('.podspec'));

export async function autolinkingProblems(platform: Platform) {
  const found = autolinking.parse(JSON.parse(await runReactNativeScript('cli.js', 'config')));
  if (!found.project[platform]) return [`React Native finds no project in ${platform}/`];
  return Object.keys(dependencies)
    .filter(library => needsLinking(library) && !found.dependencies[library]?.platforms[platform])
    .map(library => `${library} is not linked`);
}

export const codegenProblems = (platform: Platform) =>
  inScratchFolder(async folder => {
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
