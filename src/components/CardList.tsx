import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { radius, space } from '../styles/theme';
import { makeStyles } from '../styles/useTheme';
import { Divider } from './Card';
import { Column } from './Layout';
import { usePageScroll } from './Page';

interface Props<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  /** Undefined while loading, so that `empty` does not flash. */
  items: readonly Item[] | undefined;
  renderRow: (item: Item, index: number) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  /** Rows draw their own cards, with gaps between, instead of sharing one. */
  separate?: boolean;
  fullWidth?: boolean;
  ref?: Ref<FlatList<Item>>;
}

/** A screen's scrolling body around a virtualised list. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  footer,
  empty,
  separate,
  fullWidth,
  ...rest
}: Props<Item>): ReactElement {
  const styles = useStyles();
  const last = (items?.length ?? 0) - 1;
  return (
    <FlatList
      {...usePageScroll(fullWidth)}
      data={items}
      initialNumToRender={12}
      windowSize={5}
      ListHeaderComponent={header ? <Column style={styles.above}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column style={styles.below}>{footer}</Column> : null}
      ListEmptyComponent={items && empty}
      renderItem={({ item, index }) =>
        separate ? (
          <View style={index > 0 && styles.below}>{renderRow(item, index)}</View>
        ) : (
          <View style={[styles.row, index === 0 && styles.first, index === last && styles.last]}>
            {index > 0 && <Divider />}
            {renderRow(item, index)}
          </View>
        )
      }
      {...rest}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  above: { marginBottom: space.gap },
  below: { marginTop: space.gap },
  row: { backgroundColor: theme.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: {
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
    boxShadow: theme.shadow,
  },
}));
