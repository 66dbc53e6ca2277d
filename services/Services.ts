import type { ImageSourcePropType } from 'react-native';
import type { Language } from '../common/languages';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Unsubscribe } from './createEmitter';
import type { LogError } from './logError';
import type { Photo } from './photo';

export type Microphone = {
  /** Records until the signal aborts, and leaves no file behind. `onLevel` gets 0 to 1. */
  record(until: AbortSignal, onLevel: (level: number) => void): Promise<Uint8Array<ArrayBuffer>>;
};

export type Speaker = {
  /** Settles when the sound ends or the signal aborts, and leaves no file behind. */
  play(wav: Uint8Array<ArrayBuffer>, signal: AbortSignal): Promise<void>;
};

/** It lies in the documents folder. */
export const DATABASE_FILE = 'linnet.sqlite';

export type SqlValue = string | number | null;
export type SqliteFile = {
  /** Runs one statement. */
  execute(sql: string, values?: SqlValue[]): unknown[];
  close(): void;
};

/** Paths are relative to the documents folder, which iOS moves on an update. */
export type Files = {
  write(path: string, content: string, encoding: 'utf8' | 'base64'): Promise<void>;
  read(path: string, encoding: 'utf8' | 'base64'): Promise<string>;
  exists(path: string): Promise<boolean>;
  readModifiedTime(path: string): Promise<Date>;
  /** Replaces any file that is at `to`. */
  move(from: string, to: string): Promise<void>;
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** Removes recordings, speech, and the copies made for picking and sharing. */
  clearTemporary(): Promise<void>;
  getUri(path: string): string;
};

export type Photos = {
  /** Nothing when the user picks none. */
  pickFromLibrary(): Promise<Photo | undefined>;
  fromJpeg(base64: string): Promise<Photo>;
  turnClockwise(photo: Photo): Promise<Photo>;
  /** Hands a copy of a stored image to the system's share dialog, which can also save it. */
  share(path: string): Promise<void>;
};

export type PermissionName = 'camera' | 'microphone';
export type PermissionStatus = 'granted' | 'denied' | 'unasked';
export type Permissions = {
  getStatus(name: PermissionName): PermissionStatus;
  request(name: PermissionName): Promise<void>;
  subscribe(onChange: () => void): Unsubscribe;
  openSystemSettings(): void;
};

export type Network = {
  isOnline(): boolean;
  subscribe(onChange: () => void): Unsubscribe;
};

/** Files that ship in the app. Each is read only when asked for. */
export type Bundled = {
  translations(language: Language): object;
  lessonGuide(file: string): unknown;
  lessonThumbnail(file: string): ImageSourcePropType;
};

export type Phone = {
  languageTags: string[];
  /** An ISO 3166 country code. */
  region: string;
  hideSplash(): void;
  keepAwake(): Unsubscribe;
  hapticTick(): void;
  openLink(url: string): Promise<void>;
  /** Takes over Android's back button. */
  onBackButton(handle: () => void): Unsubscribe;
};

/** All that the app needs from outside. An entry point hands it to `<App>`. */
export type Services = {
  backend: Backend;
  billing: Billing;
  bundled: Bundled;
  camera: Camera;
  files: Files;
  logError: LogError;
  microphone: Microphone;
  network: Network;
  /** Gives the same connection until that one is closed. */
  openSqlite(): SqliteFile;
  permissions: Permissions;
  phone: Phone;
  photos: Photos;
  speaker: Speaker;
};
