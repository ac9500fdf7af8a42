import { PermissionStatus, type PermissionResponse } from 'expo';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import { picker } from '../picker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const picked = (asset: Partial<ImagePickerAsset>): ImagePickerResult => ({
  canceled: false,
  assets: [{ uri: 'file:///cache/picked', width: 1080, height: 1920, ...asset }],
});

const permission = (granted: boolean): PermissionResponse => ({
  granted,
  status: granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED,
  canAskAgain: false,
  expires: 'never',
});

afterEach(() => jest.resetAllMocks());

test('an iPhone’s photo comes as JPEG, and the library needs no permission', async () => {
  jest.mocked(launchImageLibraryAsync).mockImplementation(async (options) => {
    const isCompatible = options.preferredAssetRepresentationMode === Representation.Compatible;
    return picked({ type: 'image', uri: isCompatible ? 'file:///a.jpg' : 'file:///a.heic' });
  });
  expect(await picker.pick({ source: 'library', kinds: ['photo'] })).toMatchObject({
    kind: 'photo',
    uri: 'file:///a.jpg',
    durationMs: null,
    bytes: null,
  });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('the camera stops at the limit, and the library reports the length that it let through', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue(permission(true));
  jest
    .mocked(launchCameraAsync)
    .mockImplementation(async ({ videoMaxDuration }) =>
      picked({ type: 'video', duration: videoMaxDuration * 1000 }),
    );
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue(picked({ type: 'video', duration: 95_000, fileSize: 164e6 }));

  const request = { kinds: ['video'], maxRecordingS: 30 };
  expect(await picker.pick({ ...request, source: 'camera' })).toMatchObject({ durationMs: 30_000 });
  expect(await picker.pick({ ...request, source: 'library' })).toMatchObject({
    kind: 'video',
    durationMs: 95_000,
    bytes: 164e6,
  });
});

test('canceling and a refused camera are answers, not failures', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue(permission(false));
  expect(await picker.pick({ source: 'library', kinds: ['photo'] })).toBe('canceled');
  expect(await picker.pick({ source: 'camera', kinds: ['photo'] })).toBe('cameraDenied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
