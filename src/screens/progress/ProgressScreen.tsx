import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardList } from '../../components/CardList';
import { ChipChoice } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { Page } from '../../components/Page';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMainCharacter } from '../../context/games';
import { useLive } from '../../context/live';
import { showToast } from '../../context/toasts';
import { usePaged } from '../../context/usePaged';
import type { RankEntry } from '../../domain/ranks';
import { fold } from '../../domain/text';
import type { Ladder } from '../../services/currentRank';
import type { Game } from '../../services/games';
import { listSteps, standingsOf, type Standings } from '../../services/progress';
import { size, space } from '../../styles/theme';
import { Screen } from '../shared/Screen';
import { useEditing } from '../shared/useEditing';
import { WithGame } from '../shared/WithGame';
import { ChartCard } from './ChartCard';
import { RankLogCard } from './RankLogCard';
import { RankSheet } from './RankSheet';
import { RankStats } from './RankStats';
import { StepSummary } from './StepSummary';

/** From this width the form sits beside the chart. */
const ROOMY = 1100;

interface LogProps {
  gameId: string;
  standings: Standings;
  /** The character that the first entry starts with. */
  main?: string;
}

function RankLog({ gameId, standings, main }: LogProps): ReactElement {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().width >= ROOMY;
  const [filter, setFilter] = useState<Ladder['character']>();
  const { latest, lastLogged } = standings;
  const isFiltered = ({ character }: RankEntry): boolean =>
    filter !== undefined && fold(character ?? '') === fold(filter ?? '');
  const filtered = latest.find(isFiltered);
  const ladder = { gameId, character: filtered?.character };
  const history = usePaged(['rankHistory', ladder], ['rankEntries'], async (db, limit) =>
    (await listSteps(db, ladder, { limit })).reverse(),
  );
  const sheet = useEditing(history.items);
  const model = filtered ?? lastLogged;

  const onSaved = (entry: RankEntry): void => {
    if (!isFiltered(entry)) setFilter(undefined);
    showToast(t('progress.logged'));
  };
  const form = (
    <RankLogCard
      gameId={gameId}
      standings={standings}
      character={(model ? model.character : main) ?? ''}
      roomy={roomy}
      onSaved={onSaved}
    />
  );
  const header = (
    <>
      {latest.length > 1 && (
        <ChipChoice
          options={[
            { value: undefined, label: t('progress.allCharacters') },
            ...latest.map(({ character }) => ({
              value: character,
              label: character ?? t('progress.noCharacter'),
            })),
          ]}
          value={ladder.character}
          onChange={setFilter}
        />
      )}
      <RankStats ladder={ladder} />
      <ChartCard ladder={ladder} hasEntries={!!lastLogged} />
      {!roomy && form}
      {lastLogged && <SectionHeader title={t('progress.history')} />}
    </>
  );

  return (
    <View style={styles.panes}>
      <Column grow>
        <CardList
          fullWidth
          header={header}
          items={history.items}
          initialNumToRender={5}
          onEndReached={history.more}
          renderRow={(step) => (
            <Touchable style={styles.row} onPress={() => sheet.edit(step)}>
              <StepSummary step={step} />
              {!!step.note && <Text variant="small">{step.note}</Text>}
            </Touchable>
          )}
        />
      </Column>
      {roomy && (
        <View style={styles.form}>
          <Page>{form}</Page>
        </View>
      )}
      {sheet.item && <RankSheet entry={sheet.item} onClose={sheet.close} />}
    </View>
  );
}

function GameProgress({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const main = useMainCharacter(game);
  const standings = useLive(['standings', game.id], ['rankEntries'], (db) =>
    standingsOf(db, game.id),
  );
  return (
    <Screen title={t('sections.Progress')}>
      {standings && <RankLog gameId={game.id} standings={standings} main={main?.name} />}
    </Screen>
  );
}

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithGame title={t('sections.Progress')}>{(game) => <GameProgress game={game} />}</WithGame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  form: { width: size.listPane + space.lg },
  row: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: 10, outlineOffset: -2 },
});
