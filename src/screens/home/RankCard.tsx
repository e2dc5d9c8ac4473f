import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { RowCard } from '../../components/Card';
import { Column, Inline } from '../../components/Layout';
import { Row } from '../../components/Row';
import { RowButton } from '../../components/RowButton';
import { Text } from '../../components/Text';
import { setActiveGame } from '../../context/games';
import { useLive, type LiveRead } from '../../context/live';
import { useFormat } from '../../context/useFormat';
import type { RankStep } from '../../domain/ranks';
import { currentRanks, rankTrend, type GameRank } from '../../services/currentRank';
import type { Game } from '../../services/games';
import { space } from '../../styles/theme';
import { useIsWide } from '../../styles/useTheme';
import { go } from '../navigate';
import { ChangeBadge } from '../progress/ChangeBadge';
import { Sparkline } from './Sparkline';

export const ranksRead: LiveRead<GameRank[]> = [
  ['currentRanks'],
  ['games', 'rankEntries'],
  currentRanks,
];

export const trendRead = (gameId: string): LiveRead<RankStep[]> => [
  ['rankTrend', gameId],
  ['rankEntries'],
  (db) => rankTrend(db, gameId),
];

function openProgress(gameId: string): void {
  setActiveGame(gameId);
  go('Progress');
}

function Standing({ current, trend }: { current: RankStep; trend: RankStep[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useWindowDimensions();
  const sparklineWidth = useIsWide() ? Math.min(240, width / 7) : Math.min(140, width - 230);
  const values = trend.flatMap(({ points }) => points ?? []);
  return (
    <RowButton onPress={() => openProgress(current.gameId)}>
      <Column grow gap={0}>
        <Text variant="small" tone="muted">
          {current.character ?? t('home.rank')}
        </Text>
        <Text variant="heading">{current.rankLabel}</Text>
        <Inline wrap gap={6} style={styles.figures}>
          {current.points !== null && <Text variant="mono">{format.number(current.points)}</Text>}
          <ChangeBadge change={current.change} />
        </Inline>
      </Column>
      {values.length > 1 && <Sparkline values={values} width={sparklineWidth} />}
    </RowButton>
  );
}

function OtherGame({ rank }: { rank: GameRank }): ReactElement {
  const format = useFormat();
  return (
    <RowButton style={styles.other} onPress={() => openProgress(rank.gameId)}>
      <Text variant="small" tone="muted" style={styles.gameName}>
        {rank.gameName}
      </Text>
      <Text variant="label">{rank.rankLabel}</Text>
      {rank.points !== null && (
        <Text variant="monoSmall" tone="muted">
          {format.number(rank.points)}
        </Text>
      )}
    </RowButton>
  );
}

/** The active game's rank and trend, over a line for each other game that has a rank. */
export function RankCard({ game }: { game: Game }): ReactElement | null {
  const { t } = useTranslation();
  const trend = useLive(...trendRead(game.id));
  const ranks = useLive(...ranksRead);
  if (!trend || !ranks) return null;
  const current = trend.at(-1);
  return (
    <RowCard>
      {current ? (
        <Standing current={current} trend={trend} />
      ) : (
        <Row
          icon="trending-up"
          overline={t('home.rank')}
          title={t('home.logFirstRank')}
          onPress={() => go('Progress')}
        />
      )}
      {ranks
        .filter(({ gameId }) => gameId !== game.id)
        .map((rank) => (
          <OtherGame key={rank.gameId} rank={rank} />
        ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: 0 },
  other: {
    flexWrap: 'wrap',
    rowGap: 0,
    alignContent: 'center',
    justifyContent: 'flex-start',
    paddingVertical: space.xs,
  },
  gameName: { flexGrow: 1 },
});
