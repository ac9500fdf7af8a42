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
}

export interface MediaPicker {
  pick: (request: PickRequest) => Promise<PickedMedia | 'canceled' | 'cameraDenied'>;
}
