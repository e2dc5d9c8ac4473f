import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Inline } from '../../components/Layout';
import { Page } from '../../components/Page';
import { useGames } from '../../context/games';
import { useRecord } from '../../context/live';
import type { Move } from '../../domain/frames/move';
import { space } from '../../styles/theme';
import { useIsWide } from '../../styles/useTheme';
import { MoveSheet } from '../frames/MoveSheet';
import { go, goBack, useParams } from '../navigate';
import { Screen } from '../shared/Screen';
import { WithRecord } from '../shared/WithRecord';
import { MoveCard } from './MoveCard';
import { MoveNotes } from './MoveNotes';
import { Punishes } from './Punishes';

export function MoveScreen(): ReactElement {
  return (
    <WithRecord type="moveRows" id={useParams<'Move'>().id}>
      {(move) => <MovePage move={move} />}
    </WithRecord>
  );
}

function MovePage({ move }: { move: Move }): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const [editing, setEditing] = useState(false);
  const game = useGames()?.find(({ id }) => id === move.gameId);
  const character = useRecord('characters', move.characterId)?.name ?? '';
  if (!game) return <Screen title={character} />;

  const edit = (): void => setEditing(true);
  const card = <MoveCard move={move} safeLimit={game.safeLimit} />;
  const punishes = <Punishes game={game} move={move} onEdit={edit} />;
  const notes = <MoveNotes move={move} onEdit={edit} />;
  return (
    <Screen
      title={character}
      actions={[{ icon: 'create-outline', label: t('frames.editMove'), onPress: edit }]}
      menu={[
        {
          icon: 'grid-outline',
          label: t('movePage.allMoves', { character }),
          onPress: () => go('Frames', { id: move.characterId }),
        },
        {
          icon: 'people-outline',
          label: t('movePage.matchup', { character }),
          onPress: () => go('Matchups', { id: move.characterId }),
        },
      ]}
    >
      <Page fullWidth={wide}>
        {wide ? (
          <Inline gap={space.lg} style={styles.columns}>
            <Column grow>
              {card}
              {notes}
            </Column>
            <Column grow>{punishes}</Column>
          </Inline>
        ) : (
          <>
            {card}
            {punishes}
            {notes}
          </>
        )}
      </Page>
      {editing && (
        <MoveSheet
          gameId={game.id}
          move={move}
          onClose={() => setEditing(false)}
          onDeleted={goBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start', maxWidth: 1200 } });
