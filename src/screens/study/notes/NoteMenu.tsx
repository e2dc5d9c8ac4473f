import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/MenuSheet';
import { useDelete } from '../../../context/actions';
import { formatTimecode } from '../../../domain/timecode';
import type { ReplayNote } from '../../../services/replays';
import type { Offshoot } from './OffshootSheet';

const OFFSHOOTS = [
  ['matchupNote', 'people-outline'],
  ['tech', 'flash-outline'],
  ['drill', 'barbell-outline'],
  ['card', 'help-circle-outline'],
  ['focus', 'flag-outline'],
] as const;

interface Props {
  note: ReplayNote;
  onEdit: () => void;
  onMake: (offshoot: Offshoot) => void;
  onClose: () => void;
}

export function NoteMenu({ note, onEdit, onMake, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const remove = useDelete();
  return (
    <MenuSheet
      title={t('replay.noteAt', { time: formatTimecode(note.timeSec) })}
      onClose={onClose}
      actions={[
        { icon: 'create-outline', label: t('common.edit'), onPress: onEdit },
        ...OFFSHOOTS.map(([kind, icon]) => ({
          icon,
          tone: 'orange' as const,
          label: t(`replay.make.${kind}`),
          onPress: () => onMake({ kind, note }),
        })),
        {
          icon: 'trash-outline',
          tone: 'bad',
          label: t('common.delete'),
          onPress: () => remove('replayNotes', note.id),
        },
      ]}
    />
  );
}
