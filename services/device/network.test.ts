import { createNetwork } from './network';

function setUp() {
  const netInfo = { configure: jest.fn(), addEventListener: jest.fn() };
  const network = createNetwork(netInfo);
  const [report] = netInfo.addEventListener.mock.calls[0];
  const [options] = netInfo.configure.mock.calls[0];
  return { network, report, options };
}

test('subscribers hear of a lost connection', () => {
  const { network, report } = setUp();
  const heard: boolean[] = [];
  network.subscribe(() => heard.push(network.isOnline()));
  report({ isConnected: false });
  expect(heard).toEqual([false]);
});

test('a connection that is not known yet counts as online', () => {
  const { network, report } = setUp();
  report({ isConnected: null });
  expect(network.isOnline()).toBe(true);
});

test('no third party is called to check the connection', () => {
  expect(setUp().options.reachabilityShouldRun()).toBe(false);
});
