import * as ImagePicker from 'expo-image-picker';
import type { MediaPicker } from '../picker';

export const picker: MediaPicker = {
  async pick({ source, kinds, cropSquare = false, maxRecordingS = 0 }) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
      return 'cameraDenied';

    const launch =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { assets } = await launch({
      mediaTypes: kinds.map((kind) => (kind === 'photo' ? 'images' : 'videos')),
      // Otherwise an iPhone hands over HEIC.
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      allowsEditing: cropSquare,
      aspect: [1, 1],
      quality: 0.9,
      videoMaxDuration: maxRecordingS,
    });
    const asset = assets?.[0];
    if (!asset) return 'canceled';
    return {
      kind: asset.type === 'video' ? 'video' : 'photo',
      uri: asset.uri,
      width: asset.width,
      height: asset.height,
      durationMs: asset.duration ?? null,
      bytes: asset.fileSize ?? null,
    };
  },
};
