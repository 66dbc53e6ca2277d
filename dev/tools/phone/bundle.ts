import { readFile, stat } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import * as z from 'zod';
import { runInScratchFolder, run, runReactNativeScript } from './run';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

type ReleaseBundle = { code: string; sources: string[]; hermesBytes: number };

const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const NOT_FOR_RELEASE = /^(dev|server)\/|node_modules\/(sql\.js|react-native-web)\//;
const WORKLET_DIRECTIVE = /^\s*['"]worklet['"];/gm;
const COMPILED_WORKLET = /\.__workletHash = \d+/;

const sourceMap = z.object({ sources: z.array(z.string()) });

function locateHermesCompiler() {
  const system = z.enum(['darwin', 'linux', 'win32']).parse(process.platform);
  return join('node_modules/hermes-compiler/hermesc', HERMES_COMPILERS[system]);
}

/** Bundles index.js and compiles it to bytecode, with the options that a release build uses. */
export const buildReleaseBundle = (platform: Platform) =>
  runInScratchFolder<ReleaseBundle>(async folder => {
    const [script, map, bytecode] = ['js', 'map', 'hbc'].map(type => join(folder, `app.${type}`));
    await runReactNativeScript(
      'cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      // A stale cache would hide a broken Babel config.
      '--reset-cache',
      `--bundle-output=${script}`,
      `--sourcemap-output=${map}`,
      `--assets-dest=${folder}`,
    );
    await run(locateHermesCompiler(), '-O', '-w', '-emit-binary', '-out', bytecode, script);

    const { sources } = sourceMap.parse(JSON.parse(await readFile(map, 'utf8')));
    return {
      code: await readFile(script, 'utf8'),
      sources: sources.map(source => relative('.', source).replaceAll(sep, '/')),
      hermesBytes: (await stat(bytecode)).size,
    };
  });

export const measureHermesBundle = async (platform: Platform) =>
  (await buildReleaseBundle(platform)).hermesBytes;

export function findBundleProblems({ code, sources }: ReleaseBundle) {
  const problems = sources
    .filter(source => NOT_FOR_RELEASE.test(source))
    .map(source => `${source} must not be in a release`);
  const uncompiled = code.match(WORKLET_DIRECTIVE) ?? [];
  if (uncompiled.length > 0) problems.push(`${uncompiled.length} worklets were not compiled`);
  if (!COMPILED_WORKLET.test(code)) problems.push('No worklet was compiled: see babel.config.cjs');
  return problems;
}
