import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import { observeForeground } from '../foreground';
import { observeConnection } from '../online';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('only a known lack of connection counts as offline', () => {
  const online = observeConnection();
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  const states: NetInfoState[] = [
    { type: NetInfoStateType.none, isConnected: false, isInternetReachable: false, details: null },
    { type: NetInfoStateType.unknown, isConnected: null, isInternetReachable: null, details: null },
    {
      type: NetInfoStateType.vpn,
      isConnected: true,
      isInternetReachable: false,
      details: { isConnectionExpensive: false },
    },
  ];
  const seen = states.map((state) => {
    report(state);
    return online.getState();
  });
  expect(seen).toEqual([false, true, true]);
});

test('a system prompt over the app does not count as leaving it', () => {
  const foreground = observeForeground();
  const [, report] = jest.mocked(AppState.addEventListener).mock.lastCall;
  const states: AppStateStatus[] = ['inactive', 'background', 'active'];
  const seen = states.map((state) => {
    report(state);
    return foreground.getState();
  });
  expect(seen).toEqual([true, false, true]);
});
