import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/useFormat';
import type { RankStep } from '../../domain/ranks';
import { makeStyles } from '../../styles/useTheme';
import { ChangeBadge } from './ChangeBadge';

/** One entry in words: a row of the history, and the chart's readout. */
export function StepSummary({ step }: { step: RankStep }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Inline style={styles.line}>
      <Column grow gap={2}>
        <Inline wrap style={styles.title}>
          <Text variant="strong">{step.rankLabel}</Text>
          {step.promoted && (
            <Inline gap={6}>
              <View style={styles.diamond} />
              <Text variant="caption" tone="orange">
                {t('progress.promotion')}
              </Text>
            </Inline>
          )}
        </Inline>
        <Text variant="small" tone="muted">
          {[format.day(step.date), step.character].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Column gap={2} style={styles.figures}>
        {step.points !== null && <Text variant="mono">{format.number(step.points)}</Text>}
        <ChangeBadge change={step.change} />
      </Column>
    </Inline>
  );
}

const useStyles = makeStyles((theme) => ({
  line: { minHeight: 46 },
  title: { rowGap: 0 },
  diamond: { width: 9, height: 9, backgroundColor: theme.accent, transform: [{ rotate: '45deg' }] },
  figures: { alignItems: 'flex-end' },
}));
