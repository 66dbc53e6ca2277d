import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives what the program printed. A failure carries that too, as codegen prints its errors there. */
export const run = (program: string, ...options: string[]) =>
  new Promise<string>((resolve, reject) => {
    execFile(program, options, { maxBuffer: Infinity }, (error, printed) =>
      error ? reject(new Error(error.message + printed, { cause: error })) : resolve(printed),
    );
  });

export const runReactNativeScript = (script: string, ...options: string[]) =>
  run(process.execPath, join('node_modules/react-native', script), ...options);

export async function runInScratchFolder<Result>(work: (folder: string) => Promise<Result>) {
  const folder = await mkdtemp(join(tmpdir(), 'linnet-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
