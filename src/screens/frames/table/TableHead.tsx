import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { FRAME_COLUMNS } from '../../../domain/frames/move';
import { nextSorting, type Sorting } from '../../../domain/frames/sortMoves';
import { radius } from '../../../styles/theme';
import { makeStyles } from '../../../styles/useTheme';
import { columnStyles, type TableLayout } from './columnStyles';

interface Props {
  layout: TableLayout;
  sorting: Sorting | null;
  onSort: (sorting: Sorting | null) => void;
}

export const TableHead = memo(function TableHead({ layout, sorting, onSort }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const way = sorting?.descending ? 'sortedFalling' : 'sortedRising';
  return (
    <View style={styles.backing}>
      <View style={[columnStyles.line, styles.head]}>
        {(['input', ...FRAME_COLUMNS] as const).map((column) => {
          const name = t(`frames.columns.${column}`);
          const sorted = sorting?.column === column;
          return (
            <Touchable
              key={column}
              aria-label={t(`frames.${sorted ? way : 'sortBy'}`, { column: name })}
              style={[
                styles.heading,
                column === 'input' && layout === 'stacked'
                  ? columnStyles.wholeLine
                  : columnStyles[column],
              ]}
              onPress={() => onSort(nextSorting(sorting, column))}
            >
              <Text variant="caption" tone={sorted ? 'cyan' : 'muted'} style={styles.name}>
                {name}
              </Text>
              {sorted && (
                <Icon name={sorting.descending ? 'caret-down' : 'caret-up'} size={11} tone="cyan" />
              )}
            </Touchable>
          );
        })}
        {layout === 'roomy' &&
          (['hitLevel', 'damage'] as const).map((column) => (
            <Text
              key={column}
              variant="caption"
              tone="muted"
              style={[styles.name, columnStyles[column]]}
            >
              {t(`frames.columns.${column}`)}
            </Text>
          ))}
      </View>
    </View>
  );
});

const useStyles = makeStyles((theme) => ({
  // Hides the rows that scroll behind the rounded corners.
  backing: { backgroundColor: theme.page },
  head: {
    backgroundColor: theme.card,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    boxShadow: `0 1px 0 ${theme.line}`,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    outlineOffset: -2,
  },
  name: { fontSize: 11, textTransform: 'uppercase' },
}));
