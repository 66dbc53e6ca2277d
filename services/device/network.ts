import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '../createEmitter';
import type { Network } from '../Services';

const changes = createEmitter();
let isOnline = true;

// Left on, the reachability check calls a third party's address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => {
  isOnline = isConnected !== false;
  changes.notify();
});

export const network: Network = { isOnline: () => isOnline, subscribe: changes.subscribe };
