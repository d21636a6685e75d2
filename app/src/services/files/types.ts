import type { Bytes } from '@daymark/core/api/binary';

/** Files in the app's persistent storage. */
export type FileStore = {
  listNames: () => Promise<string[]>;
  read: (name: string) => Promise<Bytes>;
  /** Atomic: an interrupted write leaves no file under `name`. */
  write: (name: string, bytes: Bytes, mime: string) => Promise<void>;
  /** Returns a URI for display. It is not stable across launches, so it must not be persisted. */
  getUri: (name: string) => Promise<string>;
  /** Opens the file in the platform's own viewer. */
  openExternally: (name: string, mime: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
};

/** A picker result. `file` is set in a browser only. */
export type PickedFile = { name: string; uri: string; file?: Blob };

export type JpegOptions = { maxPixelCount: number; quality: number };
