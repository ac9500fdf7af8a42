import * as Location from 'expo-location';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';
import { location } from '../location';
import { defineLocationTask } from '../locationTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
// An automatic mock has the library's own functions and enums, so a wrong name fails.
jest.mock('expo-location');

const library = jest.mocked(Location);
const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;

const permission = (
  given: Partial<Location.LocationPermissionResponse>,
): Location.LocationPermissionResponse => ({
  status: GRANTED,
  granted: !given.status,
  canAskAgain: true,
  expires: 'never',
  ...given,
});

beforeEach(() => jest.resetAllMocks());

test.each([
  ['granted', permission({ android: { accuracy: 'fine' } }), true],
  ['granted', permission({ ios: { scope: 'whenInUse', accuracy: 'full' } }), true],
  ['approximate', permission({ android: { accuracy: 'coarse' } }), true],
  ['approximate', permission({ ios: { scope: 'whenInUse', accuracy: 'reduced' } }), true],
  ['off', permission({}), false],
  ['undetermined', permission({ status: UNDETERMINED }), true],
  ['denied', permission({ status: DENIED }), true],
  ['blocked', permission({ status: DENIED, canAskAgain: false }), true],
])('access is %s', async (access, response, servicesAreOn) => {
  library.getForegroundPermissionsAsync.mockResolvedValue(response);
  library.requestForegroundPermissionsAsync.mockResolvedValue(response);
  library.hasServicesEnabledAsync.mockResolvedValue(servicesAreOn);
  expect([await location.access(), await location.requestAccess()]).toEqual([access, access]);
});

test('updates reach the defined task unfiltered, unpaused and behind a locked screen', async () => {
  defineLocationTask(jest.fn());
  await location.startUpdates();
  const [name, options] = library.startLocationUpdatesAsync.mock.calls[0];
  expect(name).toBe(jest.mocked(defineTask).mock.calls[0][0]);
  expect(options).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
  expect(library.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('the task skips an error, which comes without data', async () => {
  const receive = jest.fn();
  defineLocationTask(receive);
  const [taskName, task] = jest.mocked(defineTask).mock.calls[0];
  const failure: TaskManagerTaskBody = {
    data: null,
    error: { code: 0, message: 'kCLErrorLocationUnknown' },
    executionInfo: { eventId: '1', taskName },
  };
  await task(failure);
  await task({ ...failure, data: {} });
  expect(receive).not.toHaveBeenCalled();
});

test('only running updates are stopped, since the library throws for any others', async () => {
  library.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(true).mockResolvedValue(false);
  await location.stopUpdates();
  await location.stopUpdates();
  expect(library.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('a watch that is ended before it has begun is still removed', async () => {
  const subscription: Location.LocationSubscription = { remove: jest.fn() };
  library.watchPositionAsync.mockResolvedValue(subscription);
  location.watch(jest.fn())();
  await new Promise((resolve) => setTimeout(resolve));
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('a watch works on GPS alone, without asking for network location', () => {
  library.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  location.watch(jest.fn());
  expect(library.watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});
