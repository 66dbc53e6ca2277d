import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { connectBackend } from '../../services/backend';

/** As in the server's `start` script. */
const NODE_FLAGS = ['--max-semi-space-size=64', '--import', 'tsx'];

/** Starts a backend entry point in a process of its own, on a free port. It downloads nothing. */
export async function spawnBackend(entry: string, settings: Record<string, string> = {}) {
  const env = { MODELS_DIR: '.cache/no-models', ...process.env, PORT: '0', ...settings };
  const child = spawn(process.execPath, [...NODE_FLAGS, entry], {
    env,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/http:\S+/)?.[0];
    if (url) return { process: child, url, client: connectBackend(url) };
  }
  throw new Error(`${entry} ended before it listened`);
}
