import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { deviceNetwork } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test('an unknown network state counts as connected', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({});

  expect(await deviceNetwork.isConnected()).toBe(true);
});

test('a lost connection reaches the listener', () => {
  const listener = jest.fn();
  deviceNetwork.subscribe(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test('a repeated state does not reach the listener', () => {
  const listener = jest.fn();
  deviceNetwork.subscribe(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;

  emitState({ isConnected: true });
  emitState({ isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});
