export interface Transfer {
  url: string;
  headers: Record<string, string>;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Moves files between the phone and the server without holding them in memory. */
export interface FilesDevice {
  upload: (uri: string, transfer: Transfer) => Promise<{ status: number; body: string }>;
  /** Returns the URI of the copy in the app's cache. Rejects unless the server answers 2xx. */
  download: (name: string, transfer: Transfer) => Promise<string>;
  /** Removes one file, if it is in the app's cache. */
  remove: (uri: string) => void;
  /** Removes every picked, captured, downloaded and cached file. */
  clear: () => Promise<void>;
}
