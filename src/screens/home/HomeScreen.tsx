import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { TwoColumns } from '../../components/TwoColumns';
import { useActiveGame } from '../../context/games';
import type { Game } from '../../services/games';
import { useIsWide } from '../../styles/useTheme';
import { MergeGamesOffer } from '../account/MergeGamesOffer';
import { SyncPausedBanner } from '../account/SyncPausedBanner';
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
  return (
    <TwoColumns
      first={
        <>
          <RankCard game={game} />
          <FocusCard game={game} />
          <NextReplayCard game={game} />
        </>
      }
      second={
        <>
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
        </>
      }
    />
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const game = useActiveGame();
  const wide = useIsWide();
  return (
    <Screen
      large
      anyGame
      searchBox
      title={t('home.title')}
      actions={
        wide ? [] : [{ icon: 'search', label: t('sections.Search'), onPress: () => go('Search') }]
      }
    >
      <Page fullWidth>
        <SyncPausedBanner dismissible />
        <MergeGamesOffer />
        {game === null && <FirstGamePrompt />}
        {game && <GameChips activeId={game.id} />}
        {game && <Cards key={game.id} game={game} />}
      </Page>
    </Screen>
  );
}
