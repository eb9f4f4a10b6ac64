import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceKeepAwake } from './deviceKeepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('deactivate releases the tag that activate acquired', () => {
  deviceKeepAwake.activate();
  deviceKeepAwake.deactivate();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('garageMode');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('garageMode');
});

test('a rejection for a missing activity is logged, not thrown', async () => {
  const warning = new Promise((resolve) => jest.spyOn(console, 'warn').mockImplementationOnce(resolve));
  deactivateKeepAwake.mockRejectedValueOnce(new Error('The current activity is no longer available'));

  deviceKeepAwake.deactivate();

  expect(await warning).toBe('Keep-awake request with tag garageMode failed');
});
