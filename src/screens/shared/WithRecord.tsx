import { useIsFocused } from '@react-navigation/native';
import { Fragment, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { setActiveGame } from '../../context/games';
import { useRecord } from '../../context/live';
import type { RecordType, Saved } from '../../domain/records';
import { goBack } from '../navigate';
import { Screen } from './Screen';

interface Props<T extends RecordType> {
  type: T;
  id: string;
  children: (record: Saved<T>) => ReactNode;
}

/** Shows a screen for one record and makes its game the active one, or says that it is gone. */
export function WithRecord<T extends RecordType>({ type, id, children }: Props<T>): ReactElement {
  const { t } = useTranslation();
  const record = useRecord(type, id);
  const focused = useIsFocused();
  const gameId = (record as { gameId?: string | null } | null | undefined)?.gameId;
  useEffect(() => {
    if (focused && gameId) setActiveGame(gameId);
  }, [focused, gameId]);

  if (record) return <Fragment key={id}>{children(record)}</Fragment>;
  return (
    <Screen title={record === null ? t(`kinds.${type as RecordType}`) : ''}>
      {record === null && (
        <EmptyState
          icon="trash-outline"
          tone="muted"
          message={t('errors.missing')}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
