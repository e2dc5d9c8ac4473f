import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDelete } from '../../context/actions';
import { goBack } from '../navigate';
import type { Routes } from '../routes';
import { Screen } from '../shared/Screen';

interface Props {
  type: NonNullable<Routes['Training']['part']>;
  id: string;
  name: string;
  editSheet: (onClose: () => void) => ReactElement;
  children: ReactNode;
}

/** The frame of one drill, plan or quiz, with Edit and Delete in its header. */
export function DetailScreen({ type, id, name, editSheet, children }: Props): ReactElement {
  const { t } = useTranslation();
  const remove = useDelete();
  const [editing, setEditing] = useState(false);
  return (
    <Screen
      title={name}
      actions={[
        { icon: 'create-outline', label: t(`${type}.edit`), onPress: () => setEditing(true) },
        {
          icon: 'trash-outline',
          label: t('common.deleteNamed', { name }),
          onPress: () => remove(type, id, goBack),
        },
      ]}
    >
      {children}
      {editing && editSheet(() => setEditing(false))}
    </Screen>
  );
}
