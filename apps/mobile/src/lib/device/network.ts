import NetInfo from '@react-native-community/netinfo';

/** Reports whether the phone is on a network, until the returned function is called. */
export function watchNetwork(apiUrl: string, onChange: (hasNetwork: boolean) => void): () => void {
  // Left alone, NetInfo checks reachability against Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
