import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { MenuSheet } from '../../components/MenuSheet';
import { showError } from '../../context/toasts';
import { usePaged } from '../../context/usePaged';
import { listQueue, type QueueFilter, type Replay } from '../../services/studyQueue';
import { size, space } from '../../styles/theme';
import { useIsWide, useReadableWidth } from '../../styles/useTheme';
import { Screen } from '../shared/Screen';
import { useEditing } from '../shared/useEditing';
import { WithGame } from '../shared/WithGame';
import { AddReplay } from './queue/AddReplay';
import { QueueFilters } from './queue/QueueFilters';
import { ReplayRow } from './queue/ReplayRow';
import { ReplaySheet } from './queue/ReplaySheet';
import { useReplayActions } from './useReplayActions';
import { useReplayFiles } from './useVideoFiles';

function StudyQueue({ gameId }: { gameId: string }): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const readable = useReadableWidth();
  const files = useReplayFiles();
  const [filter, setFilter] = useState<QueueFilter>({});
  const [menuFor, setMenuFor] = useState<Replay | null>(null);
  const { items, more } = usePaged(
    ['queue', gameId, filter],
    ['replays', 'replayNotes'],
    (db, limit) => listQueue(db, gameId, filter, limit),
  );
  const sheet = useEditing<Replay>(items);
  const actionsFor = useReplayActions({ onEdit: sheet.edit });
  useEffect(() => void files.sweep().catch(showError), [files]);

  const filtered = Object.values(filter).some(Boolean);
  const adder = <AddReplay gameId={gameId} />;
  return (
    <Screen title={t('sections.Study')}>
      <View style={styles.panes}>
        <CardList
          items={items}
          style={[styles.list, readable]}
          onEndReached={more}
          header={
            <>
              {!wide && adder}
              {(filtered || !!items?.length) && (
                <QueueFilters gameId={gameId} filter={filter} onChange={setFilter} />
              )}
            </>
          }
          empty={
            <EmptyState
              icon="film-outline"
              tone="purple"
              message={t(filtered ? 'queue.noMatch' : 'queue.empty')}
              action={
                filtered ? { label: t('queue.showAll'), onPress: () => setFilter({}) } : undefined
              }
            />
          }
          renderRow={(replay) => <ReplayRow replay={replay} onMenu={() => setMenuFor(replay)} />}
        />
        {wide && <View style={styles.side}>{adder}</View>}
      </View>
      {menuFor && (
        <MenuSheet
          title={menuFor.title}
          actions={actionsFor(menuFor)}
          onClose={() => setMenuFor(null)}
        />
      )}
      {sheet.item && <ReplaySheet replay={sheet.item} onClose={sheet.close} />}
    </Screen>
  );
}

export function StudyScreen(): ReactElement {
  const { t } = useTranslation();
  return <WithGame title={t('sections.Study')}>{({ id }) => <StudyQueue gameId={id} />}</WithGame>;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  side: { width: size.listPane, maxWidth: '42%', padding: space.md, paddingLeft: space.sm },
});
