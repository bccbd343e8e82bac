import { startFixRequest } from '@/systems/location/FixRequest';

test('a request that is cancelled during the permission prompt leaves GPS off', async () => {
  jest.useFakeTimers();
  const stopWatching = jest.fn();
  const onResult = jest.fn();
  const location = { requestPermission: async () => 'granted', watchPosition: () => stopWatching };

  const cancelRequest = startFixRequest(location, onResult);
  cancelRequest();
  await jest.advanceTimersByTimeAsync(0);

  expect(stopWatching).toHaveBeenCalled();
  expect(onResult).not.toHaveBeenCalled();
});
