import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '../styles/theme';
import { makeStyles } from '../styles/useTheme';
import { Touchable } from './Touchable';

/** A padded surface. With `onPress` the whole card is one button. */
export function Card({
  onPress,
  style,
  ...rest
}: ViewProps & { onPress?: () => void }): ReactElement {
  const styles = useStyles();
  const look = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of a few rows, with lines between them. A long list wants `CardList`. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children).map((row, at) => (
        <Fragment key={isValidElement(row) ? row.key : at}>
          {at > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  card: { backgroundColor: theme.card, borderRadius: radius.md, boxShadow: theme.shadow },
  padded: { padding: space.md, gap: space.gap },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: space.md, backgroundColor: theme.line },
}));
