import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Move } from '../../../domain/frames/move';
import { radius } from '../../../styles/theme';
import { makeStyles } from '../../../styles/useTheme';
import { go } from '../../navigate';
import { columnStyles, type TableLayout } from './columnStyles';
import { describeMove, MoveCells } from './MoveCells';

/** A sheet's bulleted notes, run together on one line. */
const oneLine = (notes: string): string =>
  notes
    .split('\n')
    .map((line) => line.replace(/^\s*(\*+|- )/, '').trim())
    .filter(Boolean)
    .join(' · ');

interface Props {
  move: Move;
  safeLimit: number;
  layout: TableLayout;
  last: boolean;
}

export const MoveLine = memo(function MoveLine({
  move,
  safeLimit,
  layout,
  last,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={describeMove(t, move, safeLimit)}
      style={[columnStyles.line, styles.row, last && styles.last]}
      onPress={() => go('Move', { id: move.id })}
    >
      <MoveCells move={move} safeLimit={safeLimit} layout={layout} notes={oneLine(move.notes)}>
        {layout === 'roomy' &&
          (['hitLevel', 'damage'] as const).map((column) => (
            <Text key={column} variant="small" numberOfLines={2} style={columnStyles[column]}>
              {move[column]}
            </Text>
          ))}
      </MoveCells>
      {!!move.myNotes && (
        <Text variant="label" tone="orange" numberOfLines={2} style={columnStyles.wholeLine}>
          {oneLine(move.myNotes)}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = makeStyles((theme) => ({
  row: {
    rowGap: 2,
    alignContent: 'center',
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
    outlineOffset: -2,
  },
  last: {
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
    boxShadow: theme.shadow,
  },
}));
