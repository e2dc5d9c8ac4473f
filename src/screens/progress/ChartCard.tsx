import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { Tabs } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { useLive } from '../../context/live';
import { useToday } from '../../context/useToday';
import { isScored } from '../../domain/ranks';
import type { Ladder } from '../../services/currentRank';
import { lastDays, listSteps, type Span } from '../../services/progress';
import { space } from '../../styles/theme';
import { RankChart } from './RankChart';

const SPANS = {
  recent: () => ({ limit: 50 }),
  month: (today) => lastDays(30, today),
  year: (today) => lastDays(365, today),
  all: () => ({}),
} satisfies Record<string, (today: string) => Span>;

type Range = keyof typeof SPANS;
const RANGES = Object.keys(SPANS) as Range[];

/** The chart over a chosen range, or a hint while there is too little to draw. */
export function ChartCard({
  ladder,
  hasEntries,
}: {
  ladder: Ladder;
  hasEntries: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const [range, setRange] = useState<Range>('recent');
  const span = SPANS[range](useToday());
  const steps = useLive(
    ['rankChart', ladder, span],
    ['rankEntries'],
    async (db) => (await listSteps(db, ladder, span)).filter(isScored),
    { keepPrevious: true },
  );
  if (!steps) return null;
  return (
    <Card style={styles.card}>
      {hasEntries && (
        <Tabs
          options={RANGES.map((value) => ({ value, label: t(`progress.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
      )}
      <Column gap={space.sm} style={styles.body}>
        {steps.length >= 2 ? (
          <RankChart steps={steps} />
        ) : (
          <Inline gap={space.gap}>
            <IconSquare name="trending-up" />
            <Text tone="muted">{t('from' in span ? 'progress.rangeHint' : 'progress.hint')}</Text>
          </Inline>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  body: { paddingHorizontal: space.md, paddingVertical: space.gap },
});
