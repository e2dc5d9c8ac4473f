import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import type { Action } from '../../components/MenuSheet';
import { Row } from '../../components/Row';
import { useActiveGame } from '../../context/games';
import { usePaged } from '../../context/usePaged';
import { listNotebooks } from '../../services/notebooks';
import { go, useParams } from '../navigate';
import { Screen } from '../shared/Screen';
import { WithRecord } from '../shared/WithRecord';
import { NotebookScreen } from './NotebookScreen';
import { NotebookSheet } from './NotebookSheet';

/** It needs no game, since a notebook for all games outlives the last one. */
function Shelf(): ReactElement {
  const { t } = useTranslation();
  const game = useActiveGame();
  const { items, more } = usePaged(
    ['notebooks', game?.id],
    ['notebooks', 'notebookPages'],
    (db, limit) => listNotebooks(db, game?.id ?? null, limit),
  );
  const [adding, setAdding] = useState(false);
  const add: Action = { icon: 'add', label: t('notebooks.add'), onPress: () => setAdding(true) };
  return (
    <Screen title={t('sections.Notebooks')} actions={[add]}>
      <CardList
        items={game === undefined ? undefined : items}
        onEndReached={more}
        empty={<EmptyState icon="book-outline" message={t('notebooks.empty')} action={add} />}
        renderRow={({ id, gameId, title, pageCount: count }) => (
          <Row
            icon={gameId ? 'book-outline' : 'library-outline'}
            tone={gameId ? 'cyan' : 'purple'}
            title={title}
            subtitle={t(gameId ? 'notebooks.pageCount' : 'notebooks.sharedPageCount', { count })}
            onPress={() => go('Notebooks', { id })}
          />
        )}
      />
      {adding && <NotebookSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

export function NotebooksScreen(): ReactElement {
  const { id, pageId } = useParams<'Notebooks'>();
  if (!id) return <Shelf />;
  return (
    <WithRecord type="notebooks" id={id}>
      {(notebook) => <NotebookScreen notebook={notebook} pageId={pageId} />}
    </WithRecord>
  );
}
