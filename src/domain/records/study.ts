import { declareRecord } from './declare';
import {
  id,
  listOf,
  oneOf,
  orNull,
  requiredText,
  seconds,
  tags,
  text,
  withDefault,
} from './fields';

export const REPLAY_STATUSES = ['queued', 'watching', 'done'] as const;
export type ReplayStatus = (typeof REPLAY_STATUSES)[number];

export const studyRecords = {
  replays: declareRecord(
    {
      gameId: id,
      title: requiredText(200),
      source: oneOf(['link', 'localFile']),
      /** A link, or a local file's name. Where that file lies is each device's own knowledge. */
      uri: requiredText(4000),
      players: listOf(requiredText(40), 8),
      /** The profiles of those players that have one. */
      profileIds: listOf(id, 8),
      myCharacterId: orNull(id),
      opponentCharacterId: orNull(id),
      status: withDefault(oneOf(REPLAY_STATUSES), 'queued'),
      /** Where the set begins, in a video that holds several. */
      startSec: withDefault(seconds, 0),
      lastPositionSec: withDefault(seconds, 0),
    },
    { text: ['title', 'players'], sortBy: 'status' },
  ),
  replayNotes: declareRecord(
    { gameId: id, replayId: id, timeSec: seconds, body: text(2000), tags },
    { parents: ['replayId'], text: ['body', 'tags'], sortBy: 'timeSec' },
  ),
};
