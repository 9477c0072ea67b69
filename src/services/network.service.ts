// Whether the phone has a network.

import NetInfo from '@react-native-community/netinfo';

// By default NetInfo keeps asking a Google host whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports at once, and then each change, until the function that it gives is called. */
export const watchNetwork = (report: (connected: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
