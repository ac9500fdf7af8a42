export interface PickedMedia {
  kind: 'photo' | 'video';
  uri: string;
  width: number;
  height: number;
  durationMs: number | null;
  bytes: number | null;
}

export interface PickRequest {
  source: 'library' | 'camera';
  kinds: PickedMedia['kind'][];
  cropSquare?: boolean;
  /** Binds only the camera. A video from the library can be of any length. */
  maxRecordingS?: number;
}

export interface MediaPicker {
  pick: (request: PickRequest) => Promise<PickedMedia | 'canceled' | 'cameraDenied'>;
}
