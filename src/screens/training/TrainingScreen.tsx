import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStore } from 'zustand';
import { RowCard } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { ChipChoice } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { usePaged } from '../../context/usePaged';
import type { Query } from '../../services/database/query';
import type { Game } from '../../services/games';
import { radius } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';
import { go, useParams } from '../navigate';
import { SplitScreen } from '../shared/SplitScreen';
import { WithGame } from '../shared/WithGame';
import { WithRecord } from '../shared/WithRecord';
import { DueCard } from './DueCard';
import { PART_NAMES, PARTS, type PartName } from './parts';

interface Props<Name> {
  game: Game;
  part: Name;
  openId?: string;
}

function TrainingPart<Name extends PartName>({ game, part, openId }: Props<Name>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [adding, setAdding] = useState(false);
  const { icon, row, detail, AddSheet } = PARTS[part];
  const name: PartName = part;
  const { items, more } = usePaged(['training', part, game.id], [part], (db, limit) =>
    db.list(part, { where: { gameId: game.id }, limit } as Query<Name>),
  );
  const add = { icon: 'add', label: t(`${name}.add`), onPress: () => setAdding(true) } as const;

  return (
    <SplitScreen
      title={t('sections.Training')}
      actions={[add]}
      placeholder={!!items?.length && <EmptyState icon={icon} message={t(`${name}.choose`)} />}
      detail={
        openId ? (
          <WithRecord type={part} id={openId}>
            {detail}
          </WithRecord>
        ) : null
      }
    >
      <CardList
        separate
        items={items}
        onEndReached={more}
        empty={<EmptyState icon={icon} message={t(`${name}.empty`)} action={add} />}
        header={
          <>
            <ChipChoice
              wrap
              options={PART_NAMES.map((value) => ({ value, label: t(`${value}.title`) }))}
              value={name}
              onChange={(chosen) => go('Training', { part: chosen })}
            />
            {part === 'quizzes' && <DueCard game={game} />}
          </>
        }
        renderRow={(record) => (
          <View style={record.id === openId && styles.open}>
            <RowCard>{row(record)}</RowCard>
          </View>
        )}
      />
      {adding && <AddSheet gameId={game.id} onClose={() => setAdding(false)} />}
    </SplitScreen>
  );
}

/** Closing a detail clears the address, and should leave the player in the same part. */
const lastShown = createStore<PartName>(() => 'drills');

export function TrainingScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useParams<'Training'>();
  const [lastPart, setLastPart] = useState(lastShown.getState);
  const part = PART_NAMES.find((name) => name === params.part) ?? lastPart;
  if (part !== lastPart) setLastPart(part);
  useEffect(() => lastShown.setState(part), [part]);
  return (
    <WithGame title={t('sections.Training')}>
      {(game) => <TrainingPart key={part} game={game} part={part} openId={params.id} />}
    </WithGame>
  );
}

const useStyles = makeStyles((theme) => ({
  open: { borderRadius: radius.md, boxShadow: `0 0 0 2px ${theme.primary}` },
}));
