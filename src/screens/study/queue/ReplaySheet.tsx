import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useLive, useRecord } from '../../../context/live';
import { showToast } from '../../../context/toasts';
import { useForm } from '../../../context/useForm';
import { suggestedTitle } from '../../../domain/replays/title';
import { formatTimecode } from '../../../domain/timecode';
import { replaysOfVideo, saveReplay, type ReplayStart } from '../../../services/replays';
import type { Replay } from '../../../services/studyQueue';
import { go } from '../../navigate';
import { CharacterField } from '../../shared/CharacterField';
import { FormSheet } from '../../shared/FormSheet';
import { PlayersField } from './PlayersField';

interface Props {
  replay: ReplayStart;
  onSaved?: (replay: Replay) => void;
  /** The player took the replay already there instead. */
  onOpenedOther?: () => void;
  onClose: () => void;
}

/** Among the replays already made of a new one's video, the one that starts nearest. */
function useExisting({ id, gameId, source, uri, startSec }: ReplayStart): Replay | undefined {
  const distance = (other: Replay): number => Math.abs(other.startSec - startSec);
  const others = useLive(
    ['replaysOfVideo', gameId, source, uri],
    ['replays'],
    (db) => replaysOfVideo(db, gameId, { source, uri }),
    { enabled: !id },
  );
  return id ? undefined : [...(others ?? [])].sort((a, b) => distance(a) - distance(b))[0];
}

/** Adds a replay of a video or, given a saved one, edits it. */
export function ReplaySheet({ replay, onSaved, onOpenedOther, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, gameId, uri, startSec } = replay;
  const existing = useExisting(replay);
  const form = useForm({
    draftKey: `replay:${id ?? `new:${uri}:${startSec}:${gameId}`}`,
    initial: {
      uri,
      title: replay.title ?? suggestedTitle(replay),
      startSec: formatTimecode(startSec),
      players: replay.players?.join(', ') ?? '',
      myCharacter: useRecord('characters', replay.myCharacterId)?.name ?? '',
      opponentCharacter: useRecord('characters', replay.opponentCharacterId)?.name ?? '',
    },
    save: (tx, values) => saveReplay(tx, replay, values),
    onSaved: (saved) => {
      onSaved?.(saved);
      onClose();
      const open = { label: t('common.open'), onPress: () => go('Replay', { id: saved.id }) };
      if (!id) showToast(t('queue.added'), open);
    },
  });
  const openInstead = (other: Replay): void => {
    onOpenedOther?.();
    onClose();
    go('Replay', { id: other.id, ...(startSec > other.startSec && { t: String(startSec) }) });
  };

  return (
    <FormSheet
      title={t(id ? 'queue.edit' : 'queue.add')}
      form={form}
      saveLabel={existing && t('queue.addAnotherSet')}
      onClose={onClose}
    >
      {existing && (
        <Banner tone="orange" message={t('queue.alreadyHere', { title: existing.title })}>
          <Button
            compact
            kind="plain"
            label={t('common.open')}
            onPress={() => openInstead(existing)}
          />
        </Banner>
      )}
      <TextField
        autoFocus={!id}
        selectTextOnFocus={!id}
        label={t('queue.title')}
        {...form.field('title')}
      />
      <PlayersField gameId={gameId} {...form.field('players')} />
      <CharacterField
        gameId={gameId}
        label={t('queue.studiedCharacter')}
        {...form.field('myCharacter')}
      />
      <CharacterField
        gameId={gameId}
        label={t('queue.opponentCharacter')}
        {...form.field('opponentCharacter')}
      />
      <TextField
        mono
        keyboardType="numbers-and-punctuation"
        label={t('queue.startsAt')}
        {...form.field('startSec')}
      />
      {!!id && replay.source === 'link' && (
        <TextField mono inputMode="url" label={t('queue.link')} {...form.field('uri')} />
      )}
    </FormSheet>
  );
}
