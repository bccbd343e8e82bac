import { startLocationSession } from '@/systems/location/LocationSession';

async function createSession() {
  const stopWatching = jest.fn();
  const watchPosition = jest.fn(() => stopWatching);
  const session = await startLocationSession({
    requestPermission: async () => 'granted',
    watchPosition,
  });
  const [[onFix]] = watchPosition.mock.calls;
  const reportFix = (accuracyM, ageMs = 0) => onFix({ accuracyM, timestamp: Date.now() - ageMs });
  return { session, reportFix, stopWatching };
}

beforeEach(() => jest.useFakeTimers());

test('a fix of 50 m ends the wait', async () => {
  const { session, reportFix } = await createSession();

  const result = session.acquireFix(Date.now());
  reportFix(51);
  reportFix(50);

  expect(await result).toMatchObject({ status: 'located', fix: { accuracyM: 50 } });
});

test('the most accurate fix is taken after 15 s', async () => {
  const { session, reportFix } = await createSession();

  const result = session.acquireFix(Date.now());
  reportFix(200);
  await jest.advanceTimersByTimeAsync(14_999);
  reportFix(80);
  reportFix(120);
  await jest.advanceTimersByTimeAsync(1);

  expect(await result).toMatchObject({ fix: { accuracyM: 80 } });
});

test('a fix received before acquireFix is used', async () => {
  const { session, reportFix } = await createSession();

  reportFix(8, 30_000);

  expect(await session.acquireFix(Date.now())).toMatchObject({ fix: { accuracyM: 8 } });
});

test.each([30_001, -30_001])('a fix with an age of %d ms is ignored', async (ageMs) => {
  const { session, reportFix } = await createSession();

  const result = session.acquireFix(Date.now());
  reportFix(5, ageMs);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

test('GPS stops once the fix is acquired', async () => {
  const { session, reportFix, stopWatching } = await createSession();
  reportFix(8);

  await session.acquireFix(Date.now());

  expect(stopWatching).toHaveBeenCalled();
});
