import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { deviceAppLinks } from './deviceAppLinks';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

test('getInitialUrl returns the launch URL only once', async () => {
  getLinkingURL.mockReturnValue('fendertag://active');
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));

  expect(await deviceAppLinks.getInitialUrl()).toBe('fendertag://active');
  expect(await deviceAppLinks.getInitialUrl()).toBeNull();
});

test('subscribe reports the URL of each url event', () => {
  const listener = jest.fn();
  deviceAppLinks.subscribe(listener);

  const [, emitEvent] = addEventListener.mock.lastCall;
  emitEvent({ url: 'fendertag://part/1' });

  expect(listener.mock.calls).toEqual([['fendertag://part/1']]);
});
