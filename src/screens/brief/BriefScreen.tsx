import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Game } from '../../services/games';
import { useParams } from '../navigate';
import { WithGame } from '../shared/WithGame';
import { WithRecord } from '../shared/WithRecord';
import { Brief } from './Brief';
import { OpponentPicker } from './OpponentPicker';

export function BriefScreen(): ReactElement {
  const { t } = useTranslation();
  const { profileId, characterId } = useParams<'Brief'>();
  const body = (game: Game): ReactElement => {
    if (profileId) {
      return (
        <WithRecord type="playerProfiles" id={profileId}>
          {(player) => <Brief game={game} player={player} characterId={characterId} />}
        </WithRecord>
      );
    }
    if (!characterId) return <OpponentPicker gameId={game.id} />;
    return (
      <WithRecord type="characters" id={characterId}>
        {({ id, sameAs }) => <Brief game={game} characterId={sameAs ?? id} />}
      </WithRecord>
    );
  };
  return <WithGame title={t('brief.title')}>{body}</WithGame>;
}
