import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Files } from '../Services';

const { fs } = BlobUtil;

export const RECORDING_PATH = `${fs.dirs.CacheDir}/recording.m4a`;
export const SPEECH_PATH = `${fs.dirs.CacheDir}/speech.wav`;
const SHARED_COPY_PATH = `${fs.dirs.CacheDir}/Linnet.jpg`;

/** Where in the app's own folders image-picker copies a photo to, and what it calls the copy. */
const PICKER_COPIES =
  Platform.OS === 'ios'
    ? { folder: `${fs.dirs.DocumentDir}/../tmp`, pattern: /^[0-9A-F-]{36}\.(jpg|png|gif)$/ }
    : { folder: fs.dirs.CacheDir, pattern: /^rn_image_picker_lib_temp_/ };

const inDocuments = (path: string) => `${fs.dirs.DocumentDir}/${path}`;

const listFolder = async (absolutePath: string) =>
  (await fs.exists(absolutePath)) ? fs.ls(absolutePath) : [];

export async function removeIfThere(absolutePath: string) {
  if (await fs.exists(absolutePath)) await fs.unlink(absolutePath);
}

/** Goes by name, as on Android the picker leaves a second, full-size copy that it does not report. */
export async function removePickerCopies() {
  const { folder, pattern } = PICKER_COPIES;
  const copies = (await listFolder(folder)).filter(name => pattern.test(name));
  await Promise.all(copies.map(name => removeIfThere(`${folder}/${name}`)));
}

/** Android lets another app read a file only from the cache folder. */
export async function copyForSharing(path: string) {
  await removeIfThere(SHARED_COPY_PATH);
  await fs.cp(inDocuments(path), SHARED_COPY_PATH);
  return `file://${SHARED_COPY_PATH}`;
}

export const files: Files = {
  async write(path, content, encoding) {
    await fs.writeFile(inDocuments(path), content, encoding);
  },
  read: (path, encoding) => fs.readFile(inDocuments(path), encoding),
  exists: path => fs.exists(inDocuments(path)),
  readModifiedTime: async path => new Date(Number((await fs.stat(inDocuments(path))).lastModified)),
  async move(from, to) {
    await removeIfThere(inDocuments(to));
    await fs.mv(inDocuments(from), inDocuments(to));
  },
  list: folder => listFolder(inDocuments(folder)),
  remove: path => removeIfThere(inDocuments(path)),
  async clearTemporary() {
    await Promise.all([
      removeIfThere(RECORDING_PATH),
      removeIfThere(SPEECH_PATH),
      removeIfThere(SHARED_COPY_PATH),
      removePickerCopies(),
    ]);
  },
  getUri: path => `file://${inDocuments(path)}`,
};
