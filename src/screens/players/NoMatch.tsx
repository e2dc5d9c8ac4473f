import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function NoMatch({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="muted"
      message={t('players.noMatch')}
      action={{ kind: 'secondary', label: t('players.showEveryone'), onPress: onClear }}
    />
  );
}
