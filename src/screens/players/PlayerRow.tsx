import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { outcomeOf, scoreText } from '../../domain/sets';
import type { ListedPlayer } from '../../services/players';
import { OUTCOME_TONES } from './SetBadge';

interface Props {
  player: ListedPlayer;
  selected?: boolean;
  onPress: () => void;
}

export function PlayerRow({ player, ...row }: Props): ReactElement {
  const { handle, mains, isRival, record } = player;
  const score = { myScore: record.wins, theirScore: record.losses };
  return (
    <Row
      icon={isRival ? 'trophy-outline' : 'person-outline'}
      tone={isRival ? 'orange' : 'cyan'}
      title={handle}
      subtitle={mains.join(', ')}
      trailing={
        isRival && <Badge label={scoreText(score)} tone={OUTCOME_TONES[outcomeOf(score)]} />
      }
      {...row}
    />
  );
}
