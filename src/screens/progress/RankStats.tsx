import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLive } from '../../context/live';
import { useFormat } from '../../context/useFormat';
import { useToday } from '../../context/useToday';
import type { Ladder } from '../../services/currentRank';
import { summarise } from '../../services/progress';
import { space, type Tone } from '../../styles/theme';

interface StatProps {
  label: string;
  value: number | null;
  detail?: string | null;
  /** The value is a gain or a loss. */
  signed?: boolean;
}

function Stat({ label, value, detail, signed }: StatProps): ReactElement {
  const format = useFormat();
  const tone: Tone | undefined = signed && value ? (value > 0 ? 'good' : 'bad') : undefined;
  return (
    <Card role="group" aria-label={label} style={styles.stat}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="mono" tone={tone} style={styles.value}>
        {value === null ? '–' : format[signed ? 'signed' : 'number'](value)}
      </Text>
      {!!detail && <Text variant="label">{detail}</Text>}
    </Card>
  );
}

export function RankStats({ ladder }: { ladder: Ladder }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const summary = useLive(
    ['rankSummary', ladder, today],
    ['rankEntries'],
    (db) => summarise(db, ladder, today),
    { keepPrevious: true },
  );
  if (!summary) return null;
  const { current, peak, monthChange } = summary;
  return (
    <Inline wrap style={styles.stats}>
      <Stat label={t('progress.current')} value={current.points} detail={current.rankLabel} />
      <Stat label={t('progress.peak')} value={peak?.points ?? null} detail={peak?.rankLabel} />
      <Stat
        signed
        label={t('progress.monthChange')}
        value={monthChange}
        detail={current.character}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  stats: { alignItems: 'stretch' },
  stat: { flexGrow: 1, flexShrink: 1, minWidth: '30%', gap: 2, padding: space.gap },
  value: { fontSize: 18 },
});
