import { PermissionStatus, type PermissionResponse } from 'expo';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { createSteps } from '../steps';

// An automatic mock has the library's own functions, so a wrong name fails.
jest.mock('expo-sensors');

const library = jest.mocked(Pedometer);
const { GRANTED, DENIED, UNDETERMINED } = PermissionStatus;

const permission = (status: PermissionStatus, canAskAgain = true): PermissionResponse => ({
  status,
  granted: status === GRANTED,
  canAskAgain,
  expires: 'never',
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', permission(GRANTED)],
  ['undetermined', permission(UNDETERMINED)],
  ['denied', permission(DENIED)],
  ['blocked', permission(DENIED, false)],
])('access is %s', async (access, response) => {
  library.isAvailableAsync.mockResolvedValue(true);
  library.getPermissionsAsync.mockResolvedValue(response);
  library.requestPermissionsAsync.mockResolvedValue(response);
  const steps = createSteps();
  expect([await steps.access(), await steps.requestAccess()]).toEqual([access, access]);
});

test('a phone without a step counter is unsupported, although Android grants access', async () => {
  library.isAvailableAsync.mockResolvedValue(false);
  library.getPermissionsAsync.mockResolvedValue(permission(GRANTED));
  expect(await createSteps().access()).toBe('unsupported');
});

test('totals pass as they come, the jump after a locked screen included', () => {
  const subscription: Pedometer.Subscription = { remove: jest.fn() };
  library.watchStepCount.mockReturnValue(subscription);
  const totals = [];
  const stop = createSteps().watch((total) => totals.push(total));
  for (const steps of [1, 4, 1800]) library.watchStepCount.mock.calls[0][0]({ steps });
  stop();
  expect(totals).toEqual([1, 4, 1800]);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('only iOS is asked for past steps, since the call throws on Android', async () => {
  library.getStepCountAsync.mockResolvedValue({ steps: 84 });
  expect(await createSteps().countBetween(1000, 31_000)).toBe(84);
  expect(library.getStepCountAsync).toHaveBeenCalledWith(new Date(1000), new Date(31_000));

  jest.replaceProperty(Platform, 'OS', 'android');
  expect(createSteps().countBetween).toBeNull();
});
