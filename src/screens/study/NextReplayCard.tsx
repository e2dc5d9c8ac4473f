import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { useLive, type LiveRead } from '../../context/live';
import type { Game } from '../../services/games';
import { nextReplay, type Replay } from '../../services/studyQueue';
import { go } from '../navigate';

export const nextReplayRead = (gameId: string): LiveRead<Replay | null> => [
  ['nextReplay', gameId],
  ['replays'],
  (db) => nextReplay(db, gameId),
];

/** Home's next Study Queue item or, with none waiting, the way to add one. */
export function NextReplayCard({ game }: { game: Game }): ReactElement | null {
  const { t } = useTranslation();
  const replay = useLive(...nextReplayRead(game.id));
  if (replay === undefined) return null;
  return (
    <RowCard>
      <Row
        icon="film-outline"
        tone="purple"
        overline={t('queue.next')}
        title={replay?.title ?? t('queue.addFirst')}
        onPress={() => (replay ? go('Replay', { id: replay.id }) : go('Study'))}
      />
    </RowCard>
  );
}
