/** Followed by a replay's id, the local value that says where its file lies. */
export const VIDEO_KEY = 'video:';

/** Keeps copies of picked videos. */
export interface MediaStore {
  /** Copies a file and returns the copy's id. */
  save(uri: string): Promise<string>;
  /** A playable address for a copy, or null if it is gone. */
  open(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
}
