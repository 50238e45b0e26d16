import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from './types';

export function createConnectivity(): Connectivity {
  // By default NetInfo requests a Google URL every 60 seconds on iOS to test reachability.
  configure({ reachabilityShouldRun: () => false });
  return { subscribe: (listener) => addEventListener((state) => listener(state.isConnected === true)) };
}
