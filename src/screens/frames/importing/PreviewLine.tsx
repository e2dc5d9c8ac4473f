import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Inline } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { FRAME_COLUMNS } from '../../../domain/frames/move';
import { readFrames } from '../../../domain/frames/readCell';
import type { SheetMove } from '../../../domain/frames/sheets/readMoves';
import { space } from '../../../styles/theme';
import { columnStyles, type TableLayout } from '../table/columnStyles';
import { describeMove, MoveCells } from '../table/MoveCells';

const NO_FRAMES = readFrames({ startup: '', onBlock: '', onHit: '' });
const BOX = 24;

export function PreviewHead({ layout }: { layout: TableLayout }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[columnStyles.line, styles.head]}>
      {(layout === 'stacked' ? FRAME_COLUMNS : (['input', ...FRAME_COLUMNS] as const)).map(
        (column) => (
          <Text key={column} variant="caption" tone="muted" style={columnStyles[column]}>
            {t(`frames.columns.${column}`)}
          </Text>
        ),
      )}
    </View>
  );
}

interface Props {
  move: SheetMove;
  /** Whose moves begin at this row. */
  heading?: string;
  safeLimit: number;
  layout: TableLayout;
  ticked: boolean;
  onToggle: () => void;
}

/** A move as it would be imported, with a tick to leave it out by. */
export function PreviewLine({
  move,
  heading,
  safeLimit,
  layout,
  ticked,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const fields = { ...NO_FRAMES, ...move.fields };
  return (
    <>
      {!!heading && (
        <Text variant="label" tone="cyan" style={styles.heading}>
          {heading}
        </Text>
      )}
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        aria-label={describeMove(t, fields, safeLimit)}
        style={styles.row}
        onPress={onToggle}
      >
        <Inline gap={0}>
          <Icon
            name={ticked ? 'checkbox' : 'square-outline'}
            size={BOX}
            tone={ticked ? 'cyan' : 'muted'}
          />
          <View style={[columnStyles.line, styles.cells]}>
            <MoveCells move={fields} safeLimit={safeLimit} layout={layout} />
          </View>
        </Inline>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  head: { marginLeft: BOX + space.sm, marginBottom: -space.xs },
  heading: { paddingHorizontal: space.gap, paddingTop: space.gap },
  row: { paddingLeft: space.sm, paddingVertical: space.sm, outlineOffset: -2 },
  cells: { flex: 1 },
});
