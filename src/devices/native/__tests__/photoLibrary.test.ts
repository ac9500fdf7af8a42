import { PermissionStatus, type PermissionResponse } from 'expo';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { saveToPhotos } from '../photoLibrary';

// Without `saveToLibraryAsync`, which only throws.
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const answer = (granted: boolean): PermissionResponse => ({
  granted,
  status: granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED,
  canAskAgain: false,
  expires: 'never',
});

afterEach(() => jest.resetAllMocks());

test('saving asks only to add, since the app’s manifest blocks reading', async () => {
  jest
    .mocked(requestPermissionsAsync)
    .mockImplementation(async (writeOnly = false) => answer(writeOnly));
  expect(await saveToPhotos('file:///cache/card.png')).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith('file:///cache/card.png');
});

test('a refusal saves nothing', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue(answer(false));
  expect(await saveToPhotos('file:///cache/card.png')).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
