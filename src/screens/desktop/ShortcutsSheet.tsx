import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Column, Inline } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { space } from '../../styles/theme';
import { KEY_GROUPS } from './shortcuts';

export function ShortcutsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('desktop.shortcuts')} onClose={onClose}>
      <Column gap={space.lg} tabIndex={0}>
        {KEY_GROUPS.map(({ title, rows }) => (
          <Column key={title} gap={space.sm}>
            <Text role="heading" aria-level={3} variant="label" tone="muted">
              {t(title)}
            </Text>
            {rows.map(([meaning, ...keys]) => (
              <Inline key={meaning} gap={space.xs}>
                <Column grow>
                  <Text>{t(meaning)}</Text>
                </Column>
                {keys.map((key) => (
                  <Badge key={key} label={key === 'Space' ? t('desktop.spaceKey') : key} />
                ))}
              </Inline>
            ))}
          </Column>
        ))}
      </Column>
    </Sheet>
  );
}
