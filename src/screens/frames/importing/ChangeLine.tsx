import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { SAFETY_LOOK } from '../../../components/FrameBadge';
import { Column, Inline } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { differences } from '../../../domain/frames/mergeTable';
import { newSafety } from '../../../domain/frames/patchEffects';
import { useFontScale } from '../../../platform/textSize';
import type { PatchChange } from '../../../services/frames/patchDay';
import { space } from '../../../styles/theme';

const NAME_WIDTH = 64;

/** One changed move: each cell before and after, and whether it crossed the safe limit. */
export function ChangeLine({
  change,
  safeLimit,
}: {
  change: PatchChange;
  safeLimit: number;
}): ReactElement {
  const { t } = useTranslation();
  const safety = newSafety(change, safeLimit);
  const minWidth = NAME_WIDTH * useFontScale();
  const blank = t('patchDay.blank');
  return (
    <Column gap={space.xs} style={styles.row}>
      <Inline wrap>
        <Text variant="mono">{change.after.input}</Text>
        <Text variant="small" tone="muted" style={styles.character}>
          {change.character}
        </Text>
        {safety && <Badge label={t(`patchDay.now.${safety}`)} {...SAFETY_LOOK[safety]} />}
      </Inline>
      {differences(change).map(({ column, from, to }) => (
        <Inline key={column} style={styles.difference}>
          <Text variant="small" tone="muted" style={[styles.column, { minWidth }]}>
            {t(`frames.columns.${column}`)}
          </Text>
          {column === 'notes' || column === 'myNotes' ? (
            <Text variant="small" numberOfLines={3} style={styles.value}>
              {to || blank}
            </Text>
          ) : (
            <Text variant="monoSmall" style={styles.value}>
              {t('patchDay.difference', { from: from || blank, to: to || blank })}
            </Text>
          )}
        </Inline>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.gap },
  character: { flexGrow: 1 },
  difference: { alignItems: 'flex-start' },
  column: { flex: 1, maxWidth: 140 },
  value: { flex: 3 },
});
