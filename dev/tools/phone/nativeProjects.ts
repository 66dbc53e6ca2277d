import { XMLValidator } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import xcode from 'xcode';
import { LANGUAGES } from '../../../common/languages';
import type { Platform } from './bundle';

const XML_FOLDERS = {
  ios: ['ios/Linnet', 'ios/Linnet.xcodeproj/xcshareddata'],
  android: ['android/app/src'],
};
const XML_FILE = /\.(xml|plist|storyboard|xcprivacy|xcscheme)$/;
const PERMISSION_KEY = /NS\w+UsageDescription/g;

const readText = (file: string) => readFileSync(file, 'utf8');
const listFiles = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(file => join(folder, file));

export function findXmlProblems(platform: Platform) {
  const files = XML_FOLDERS[platform].flatMap(listFiles).filter(file => XML_FILE.test(file));
  return files.flatMap(file => {
    const verdict = XMLValidator.validate(readText(file));
    return verdict === true ? [] : [`${file}:${verdict.err.line} ${verdict.err.msg}`];
  });
}

/** Leaves out what comes from the SDK, from CocoaPods or from the build. */
function listXcodeFiles() {
  const project = xcode.project('ios/Linnet.xcodeproj/project.pbxproj').parseSync();
  const { PBXFileReference, PBXGroup, PBXVariantGroup } = project.hash.project.objects;

  function listFilesUnder(id: string, folder: string): string[] {
    const entry = PBXFileReference[id] ?? PBXGroup[id] ?? PBXVariantGroup[id];
    if (typeof entry !== 'object') throw new Error(`The Xcode project has no object ${id}`);
    if (entry.sourceTree !== '"<group>"' || entry.path === 'Pods') return [];
    const path = join(folder, entry.path?.replaceAll('"', '') ?? '');
    return entry.children?.flatMap(child => listFilesUnder(child.value, path)) ?? [path];
  }
  return listFilesUnder(project.getFirstProject().firstProject.mainGroup, 'ios');
}

function findPromptProblems(file: string) {
  const keys = readText('ios/Linnet/Info.plist').match(PERMISSION_KEY) ?? [];
  return keys
    .filter(key => !new RegExp(`^"${key}" = "[^"]+";$`, 'm').test(readText(file)))
    .map(key => `${file} has no well-formed ${key}`);
}

/** iOS shows the prompts in Info.plist to a phone whose language we do not speak. */
function findStalePrompts() {
  const plist = readText('ios/Linnet/Info.plist');
  const english = readText('ios/Linnet/en.lproj/InfoPlist.strings').matchAll(/"(\w+)" = "(.+)";/g);
  return [...english]
    .filter(([, , prompt]) => !plist.includes(prompt))
    .map(([, key]) => `${key} in Info.plist differs from the one in en.lproj`);
}

export function findXcodeProblems() {
  const named = listXcodeFiles();
  const fonts = listFiles('assets/fonts').filter(file => file.endsWith('.ttf'));
  const prompts = LANGUAGES.map(language =>
    join('ios/Linnet', `${language}.lproj/InfoPlist.strings`),
  );
  return [
    ...named.filter(file => !existsSync(file)).map(file => `${file} is missing`),
    ...[...fonts, ...prompts]
      .filter(file => !named.includes(file))
      .map(file => `${file} is not in the Xcode project`),
    ...prompts.filter(existsSync).flatMap(findPromptProblems),
    ...findStalePrompts(),
  ];
}
