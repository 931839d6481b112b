import { service } from '@expat/contract/service';
import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '../src/ports/network';

export function createNetwork(serverUrl: string): Network {
  // The library's own probe goes to Google, which mainland China cannot reach.
  configure({
    useNativeReachability: false,
    reachabilityUrl: serverUrl + service.health.path,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  return { onChange: (listener) => addEventListener(listener) };
}
