import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/MenuSheet';
import { useDelete, useWrite } from '../../context/actions';
import { pause } from '../../context/playerActions';
import { showError, showToast } from '../../context/toasts';
import { useStore } from '../../context/workspace';
import { tagLabel } from '../../domain/quickTags';
import { REPLAY_STATUSES } from '../../domain/records/study';
import { Refusal } from '../../domain/refusal';
import { notesAsText } from '../../domain/replays/noteText';
import { linkAt, linkOf } from '../../domain/replays/videoLink';
import { openOutside } from '../../platform/openOutside';
import type { Replay } from '../../services/studyQueue';
import { STATUS_LOOKS } from './queue/statusLooks';

interface Options {
  onEdit: (replay: Replay) => void;
  onDeleted?: () => void;
  /** A screen's own action, listed after Edit. */
  extra?: Action;
}

/** A replay's menu, in the queue and on its own screen. */
export function useReplayActions({
  onEdit,
  onDeleted,
  extra,
}: Options): (replay: Replay) => Action[] {
  const { t } = useTranslation();
  const store = useStore();
  const write = useWrite();
  const remove = useDelete();

  const copyNotes = async (replay: Replay): Promise<void> => {
    const notes = await store.list('replayNotes', { where: { replayId: replay.id } });
    if (notes.length === 0) throw new Refusal('replay.nothingToCopy');
    const copied = await setStringAsync(notesAsText(replay, notes, (tag) => tagLabel(tag, t)));
    if (!copied) throw new Refusal('replay.copyRefused');
    showToast(t('replay.copied', { count: notes.length }));
  };

  return (replay) => {
    const { id } = replay;
    const link = linkOf(replay);
    const actions: (Action | null)[] = [
      ...REPLAY_STATUSES.filter((status) => status !== replay.status).map((status) => ({
        ...STATUS_LOOKS[status],
        label: t(`queue.markAs.${status}`),
        onPress: () => write((tx) => tx.update('replays', id, { status })),
      })),
      { icon: 'create-outline', label: t('queue.edit'), onPress: () => onEdit(replay) },
      extra ?? null,
      {
        icon: 'copy-outline',
        label: t('replay.copy'),
        onPress: () => void copyNotes(replay).catch(showError),
      },
      link && {
        icon: 'open-outline',
        label: t('video.openInBrowser'),
        onPress: () => {
          pause();
          openOutside(linkAt(link, replay.lastPositionSec));
        },
      },
      {
        icon: 'trash-outline',
        tone: 'bad',
        label: t('common.delete'),
        onPress: () => remove('replays', id, onDeleted),
      },
    ];
    return actions.filter((action) => action !== null);
  };
}
