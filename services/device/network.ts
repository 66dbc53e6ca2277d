import { createEmitter } from '../createEmitter';
import type { Network } from '../Services';

type NetInfoLibrary = {
  configure(options: { reachabilityShouldRun(): boolean }): void;
  addEventListener(listener: (state: { isConnected: boolean | null }) => void): unknown;
};

export function createNetwork(netInfo: NetInfoLibrary): Network {
  const changes = createEmitter();
  let isOnline = true;

  // Left on, the reachability check calls a third party's address every minute.
  netInfo.configure({ reachabilityShouldRun: () => false });
  netInfo.addEventListener(({ isConnected }) => {
    // While the phone does not know, a request is worth trying.
    isOnline = isConnected ?? true;
    changes.notify();
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
