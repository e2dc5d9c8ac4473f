import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../context/live';
import { usePlayer } from '../../context/player';
import type { Replay } from '../../services/studyQueue';
import { go, goBack, navigationRef, useParams } from '../navigate';
import { Screen } from '../shared/Screen';
import { WithRecord } from '../shared/WithRecord';
import { QuickTagsSheet } from './notes/QuickTagsSheet';
import { useHasPicture } from './player/useHasPicture';
import { useOpenVideo } from './player/useOpenVideo';
import { usePlayerKeys } from './player/usePlayerKeys';
import { ReplaySheet } from './queue/ReplaySheet';
import { ReplayDesk } from './ReplayDesk';
import { useReplayActions } from './useReplayActions';

function minimize(): void {
  usePlayer.setState({ kept: true });
  goBack();
  // Another replay's screen would take the player over.
  if (navigationRef.getCurrentRoute()?.name === 'Replay') go('Study');
}

function ReplayStudy({ replay }: { replay: Replay }): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<'replay' | 'tags' | null>(null);
  const game = useRecord('games', replay.gameId);
  const hasPicture = useHasPicture(replay);
  const actionsFor = useReplayActions({
    onEdit: () => setEditing('replay'),
    onDeleted: goBack,
    extra: {
      icon: 'pricetags-outline',
      label: t('replayTags.edit'),
      onPress: () => setEditing('tags'),
    },
  });
  useOpenVideo(replay);
  usePlayerKeys(useIsFocused() && hasPicture, minimize);
  return (
    <Screen
      searchBox
      title={replay.title}
      actions={
        hasPicture ? [{ icon: 'chevron-down', label: t('video.minimize'), onPress: minimize }] : []
      }
      menu={actionsFor(replay)}
    >
      <ReplayDesk replay={replay} />
      {editing === 'replay' && <ReplaySheet replay={replay} onClose={() => setEditing(null)} />}
      {editing === 'tags' && game && (
        <QuickTagsSheet game={game} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}

export function ReplayScreen(): ReactElement {
  return (
    <WithRecord type="replays" id={useParams<'Replay'>().id}>
      {(replay) => <ReplayStudy replay={replay} />}
    </WithRecord>
  );
}
