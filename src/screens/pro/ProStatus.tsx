import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconSquare } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/account';
import { useFormat } from '../../context/useFormat';
import { planOf } from '../../domain/entitlement';
import { space } from '../../styles/theme';

export function ProStatus(): ReactElement {
  const { t } = useTranslation();
  const { entitlement } = useAccount();
  const plan = planOf(entitlement);
  const date = useFormat().day(entitlement?.proUntil ?? 0);
  return (
    <Inline gap={space.gap}>
      {entitlement?.pro ? (
        <IconSquare name="checkmark-circle" tone="good" />
      ) : (
        <IconSquare name="diamond-outline" tone="orange" />
      )}
      <Column grow gap={2}>
        <Text variant="strong">{t(`pro.plans.${plan}.title`)}</Text>
        <Text variant="small" tone="muted">
          {t(`pro.plans.${plan}.text`, { date })}
        </Text>
      </Column>
    </Inline>
  );
}
