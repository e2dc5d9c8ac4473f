import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { Action } from '../../components/MenuSheet';
import { Page } from '../../components/Page';
import { useWrite } from '../../context/actions';
import { useList } from '../../context/live';
import { offerUndo } from '../../context/toasts';
import type { Character } from '../../services/characters';
import { clearTable } from '../../services/frames/tables';
import type { Game } from '../../services/games';
import { GameSheet } from '../games/GameSheet';
import { Screen } from '../shared/Screen';
import { CharacterPicker } from './CharacterPicker';
import { importAction } from './importAction';
import { MoveSheet } from './MoveSheet';
import { MoveTable } from './table/MoveTable';
import { useExport } from './useExport';

interface Props {
  game: Game;
  character: Character;
  cast: readonly Character[];
}

/** One character's table. Its search, filter and order stay as the character changes. */
export function CharacterFrames({ game, character, cast }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  const exportCsv = useExport();
  const moves = useList('moveRows', { where: { characterId: character.id } });
  const [sheet, setSheet] = useState<'picker' | 'move' | 'game'>();
  const close = (): void => setSheet(undefined);

  const clear = (): void =>
    write((tx) => clearTable(tx, character.id), {
      once: 'clear',
      onDone: (ids) =>
        offerUndo(t('frames.cleared', { count: ids.length }), () =>
          write((tx) => tx.restoreMany('moveRows', ids)),
        ),
    });
  const importing = importAction(t, character.id);
  const menu: Action[] = [
    {
      label: t('frames.changeLimit'),
      icon: 'shield-checkmark-outline',
      onPress: () => setSheet('game'),
    },
    {
      label: t('frames.export'),
      icon: 'share-outline',
      onPress: () => exportCsv(character.name, [character]),
    },
    { label: t('frames.clear'), icon: 'trash-outline', tone: 'bad', onPress: clear },
  ];
  const isEmpty = moves?.length === 0;

  return (
    <Screen
      title={character.name}
      onTitlePress={() => setSheet('picker')}
      actions={[
        ...(isEmpty ? [] : [importing]),
        { label: t('frames.addMove'), icon: 'add', onPress: () => setSheet('move') },
      ]}
      menu={isEmpty ? [] : menu}
    >
      {isEmpty ? (
        <Page fullWidth>
          <EmptyState
            icon="grid-outline"
            message={t('frames.noMoves', { name: character.name })}
            action={importing}
          />
        </Page>
      ) : (
        <MoveTable game={game} characterId={character.id} moves={moves} />
      )}
      {sheet === 'picker' && (
        <CharacterPicker
          title={t('frames.chooseCharacter')}
          cast={cast}
          chosenId={character.id}
          onPick={({ id }) => navigation.dispatch(CommonActions.setParams({ id }))}
          onClose={close}
        />
      )}
      {sheet === 'move' && (
        <MoveSheet gameId={game.id} characterId={character.id} onClose={close} />
      )}
      {sheet === 'game' && <GameSheet game={game} onClose={close} />}
    </Screen>
  );
}
