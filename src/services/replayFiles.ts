import type { OpenedVideo, PickedVideo } from '../platform/video/types';
import { forgetVideo, openVideo } from '../platform/video/videoFiles';
import type { Store } from './database/store';
import { VIDEO_KEY, type MediaStore } from './mediaStore';

/** Where a replay's file lies: in the media store, or behind the platform's own reference. */
type Whereabouts = { copyId: string } | { reference: string };

/** Whether the system declined to let the app read a file. */
export const isAccessRefused = (error: unknown): boolean =>
  /NotAllowed|Security|permission|denied/i.test(String(error));

/**
 * The files of local replays. What it knows stays on this device, so finding a file again on one
 * device cannot lose it on another.
 */
export class ReplayFiles {
  constructor(
    private readonly store: Store,
    private readonly media?: MediaStore,
  ) {}

  async attach(replayId: string, video: PickedVideo): Promise<void> {
    await this.release(VIDEO_KEY + replayId);
    const place: Whereabouts =
      this.media && video.uri
        ? { copyId: await this.media.save(video.uri) }
        : { reference: await video.keep(replayId) };
    await this.store.write((tx) => tx.setLocal(VIDEO_KEY + replayId, place));
  }

  async open(replayId: string): Promise<OpenedVideo> {
    try {
      const place = await this.store.local<Whereabouts>(VIDEO_KEY + replayId);
      if (place && 'reference' in place) return await openVideo(place.reference);
      const uri = place && (await this.media?.open(place.copyId));
      return uri ? { uri } : { failure: 'fileMissing' };
    } catch (error) {
      return { failure: isAccessRefused(error) ? 'fileRefused' : 'fileMissing' };
    }
  }

  /** Frees what was kept for replays that can no longer be restored. */
  async sweep(): Promise<void> {
    const orphans = await this.store.sql<{ key: string }>(
      `SELECT key FROM local_values WHERE key GLOB ? AND NOT EXISTS (
         SELECT 1 FROM records WHERE id = substr(key, ?) AND fields IS NOT NULL)`,
      [`${VIDEO_KEY}*`, VIDEO_KEY.length + 1],
    );
    for (const { key } of orphans) await this.release(key);
  }

  private async release(key: string): Promise<void> {
    const place = await this.store.local<Whereabouts>(key);
    if (!place) return;
    await ('reference' in place ? forgetVideo(place.reference) : this.media?.remove(place.copyId));
    await this.store.write((tx) => tx.setLocal(key, null));
  }
}
