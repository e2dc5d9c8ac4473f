import type { VideoPlayer, VideoView } from 'expo-video';

/**
 * A browser rejects a start that a pause overtakes, and expo-video leaves that uncaught.
 * Real failures still arrive as the player's status.
 */
export function startPlaying(_player: VideoPlayer, view: VideoView | null): void {
  (view?.nativeRef.current as HTMLVideoElement | undefined)?.play().catch(() => undefined);
}
