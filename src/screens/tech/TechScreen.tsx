import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/MenuSheet';
import type { Game } from '../../services/games';
import { go, useParams } from '../navigate';
import { SplitScreen } from '../shared/SplitScreen';
import { WithGame } from '../shared/WithGame';
import { WithRecord } from '../shared/WithRecord';
import { TechDetailScreen } from './TechDetailScreen';
import { TechList } from './TechList';
import { TechSheet } from './TechSheet';

function Library({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'Tech'>();
  const [adding, setAdding] = useState(false);
  const add: Action = { icon: 'add', label: t('tech.add'), onPress: () => setAdding(true) };
  const detail = id ? (
    <WithRecord type="techs" id={id}>
      {(tech) => <TechDetailScreen game={game} tech={tech} />}
    </WithRecord>
  ) : null;
  return (
    <SplitScreen title={t('sections.Tech')} actions={[add]} detail={detail}>
      <TechList game={game} openId={id} add={add} />
      {adding && (
        <TechSheet
          gameId={game.id}
          onSaved={(tech) => go('Tech', { id: tech.id })}
          onClose={() => setAdding(false)}
        />
      )}
    </SplitScreen>
  );
}

export function TechScreen(): ReactElement {
  const { t } = useTranslation();
  return <WithGame title={t('sections.Tech')}>{(game) => <Library game={game} />}</WithGame>;
}
