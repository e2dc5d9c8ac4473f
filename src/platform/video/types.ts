import type { Ref } from 'react';
import type { Playback, VideoFailure } from '../../domain/replays/playback';
import type { EmbedCommand } from '../../domain/replays/youTubeEmbed';

/** The one player interface, over media files and YouTube. */
export interface VideoControls {
  play(): void;
  pause(): void;
  seek(seconds: number): void;
  setRate(rate: number): void;
}

export interface SurfaceProps {
  /** A playable address, or a YouTube id. */
  source: string;
  startSec: number;
  /** What a screen reader calls the picture. */
  label: string;
  onReport: (news: Partial<Playback>) => void;
  ref: Ref<VideoControls>;
}

export interface EmbedHandle {
  command(command: EmbedCommand): void;
}

export interface EmbedFrameProps {
  /** Builds the page for the origin that it is shown under. */
  page: (origin: string) => string;
  label: string;
  onMessage: (text: string) => void;
  ref: Ref<EmbedHandle>;
}

export interface PickedVideo {
  name: string;
  /** Where a phone's file can be copied from. */
  uri?: string;
  /** Makes the most lasting reference that the platform gives. `key` is the replay's own. */
  keep(key: string): Promise<string>;
}

/** `close` frees an address that was made for the occasion. */
export type OpenedVideo = { uri: string; close?: () => void } | { failure: VideoFailure };
