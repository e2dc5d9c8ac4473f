import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { Inline } from '../../../components/Layout';
import { FloatingHeight } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { space } from '../../../styles/theme';
import { makeStyles, useReadableWidth } from '../../../styles/useTheme';
import { ImportProgress } from './ImportProgress';

interface Props {
  back: ButtonProps;
  next: ButtonProps;
  /** What stands in the way of the next step. */
  obstacle?: string;
  busy: boolean;
}

/** A step's two ways on, kept in view under its long list. */
export function StepBar({ back, next, obstacle, busy }: Props): ReactElement {
  const styles = useStyles();
  const readable = useReadableWidth();
  return (
    <View style={[styles.bar, readable, { marginBottom: useContext(FloatingHeight) }]}>
      {!!obstacle && (
        <Text role="alert" variant="small" tone="bad">
          {obstacle}
        </Text>
      )}
      {busy ? (
        <ImportProgress />
      ) : (
        <Inline wrap>
          <Button kind="secondary" {...back} />
          <Button grow {...next} />
        </Inline>
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
}));
