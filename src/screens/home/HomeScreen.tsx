import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { useActiveGame } from '../../context/games';
import type { Game } from '../../services/games';
import { space } from '../../styles/theme';
import { useIsWide } from '../../styles/useTheme';
import { FocusCard } from '../focus/FocusCard';
import { go } from '../navigate';
import { Screen } from '../shared/Screen';
import { FirstGamePrompt } from '../shared/WithGame';
import { NextReplayCard } from '../study/NextReplayCard';
import { DueCard } from '../training/DueCard';
import { TodayCard } from '../training/TodayCard';
import { FirstSteps } from './FirstSteps';
import { GameChips } from './GameChips';
import { RankCard } from './RankCard';

function Cards({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  return (
    <Column style={wide && styles.sideBySide}>
      <Column grow={wide}>
        <RankCard game={game} />
        <FocusCard game={game} />
        <NextReplayCard game={game} />
      </Column>
      <Column grow={wide}>
        <TodayCard game={game} />
        <RowCard>
          <Row
            icon="clipboard-outline"
            tone="good"
            overline={t('home.beforeYouPlay')}
            title={t('brief.title')}
            onPress={() => go('Brief')}
          />
        </RowCard>
        <DueCard game={game} />
        <FirstSteps gameId={game.id} />
      </Column>
    </Column>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const game = useActiveGame();
  return (
    <Screen
      large
      anyGame
      title={t('home.title')}
      actions={[{ icon: 'search', label: t('sections.Search'), onPress: () => go('Search') }]}
    >
      <Page fullWidth>
        {game === null && <FirstGamePrompt />}
        {game && <GameChips activeId={game.id} />}
        {game && <Cards key={game.id} game={game} />}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: space.lg, maxWidth: 1200 },
});
