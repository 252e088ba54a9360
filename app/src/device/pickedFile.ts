import type { MediaType } from '@walkboard/domain/media';
import type { Instant } from '@walkboard/domain/time';

export type MediaSource = 'camera' | 'videoCamera' | 'library';

/** A photo or video that is ready to queue. */
export interface ReadyFile {
  uri: string;
  type: MediaType;
  bytes: number;
  /** When it was taken, if the file says so. */
  takenAt?: Instant;
  /** Frees the memory behind `uri`, once the file has been kept. */
  release?: () => void;
}

/** What a person chose, dropped or pasted. Files are prepared one at a time, since a decoded photo is large. */
export interface PickedFile {
  name: string;
  /** Resizes a photo. Gives null for what is neither a photo nor a video. */
  prepare: () => Promise<ReadyFile | null>;
}
