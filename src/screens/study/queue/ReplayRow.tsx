import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { useCharacters } from '../../../context/games';
import { linkOf } from '../../../domain/replays/videoLink';
import { formatTimecode } from '../../../domain/timecode';
import type { QueuedReplay } from '../../../services/studyQueue';
import { go } from '../../navigate';
import { STATUS_LOOKS } from './statusLooks';

const dotted = (parts: (string | false)[]): string => parts.filter(Boolean).join(' · ');

export function ReplayRow({
  replay,
  onMenu,
}: {
  replay: QueuedReplay;
  onMenu: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const roster = useCharacters(replay.gameId) ?? [];
  const { id, title, status, players, noteCount, lastPositionSec } = replay;
  const sides = (names: string[]): string =>
    names.length === 2 ? t('queue.versus', { one: names[0], other: names[1] }) : names.join(', ');
  const characters = [replay.myCharacterId, replay.opponentCharacterId].flatMap(
    (characterId) => roster.find((character) => character.id === characterId)?.name ?? [],
  );
  return (
    <Row
      {...STATUS_LOOKS[status]}
      overline={dotted([
        t(`queue.statuses.${status}`),
        status === 'watching'
          ? formatTimecode(lastPositionSec)
          : t(`queue.sources.${linkOf(replay)?.kind ?? 'file'}`),
        noteCount > 0 && t('queue.noteCount', { count: noteCount }),
      ])}
      title={title}
      subtitle={dotted([sides(players), sides(characters)])}
      onPress={() => go('Replay', { id })}
      controls={
        <IconButton
          icon="ellipsis-horizontal"
          tone="muted"
          label={t('queue.menu', { title })}
          onPress={onMenu}
        />
      }
    />
  );
}
