import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { startConnectivityMonitor } from '@/services/connectivity';

test.each([
  { wasOnline: true, isConnected: false, isInternetReachable: null, expected: false },
  { wasOnline: true, isConnected: true, isInternetReachable: false, expected: false },
  { wasOnline: true, isConnected: null, isInternetReachable: null, expected: true },
  { wasOnline: false, isConnected: true, isInternetReachable: null, expected: false },
  { wasOnline: false, isConnected: true, isInternetReachable: true, expected: true },
])(
  'isConnected=$isConnected and isInternetReachable=$isInternetReachable take isOnline from $wasOnline to $expected',
  ({ wasOnline, expected, ...networkState }) => {
    onlineManager.setOnline(wasOnline);
    startConnectivityMonitor();
    const [handleNetworkChange] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

    handleNetworkChange(networkState as NetInfoState);

    expect(onlineManager.isOnline()).toBe(expected);
  },
);

test('a successful probe overrides a network that Android reports as unreachable', async () => {
  onlineManager.setOnline(false);
  startConnectivityMonitor();
  const [{ reachabilityTest }] = jest.mocked(NetInfo.configure).mock.lastCall!;

  await reachabilityTest!(new Response(null, { status: 200 }));

  expect(onlineManager.isOnline()).toBe(true);
});
