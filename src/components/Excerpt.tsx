import type { ComponentProps, ReactElement } from 'react';
import type { Part } from '../domain/search/excerpt';
import { space } from '../styles/theme';
import { makeStyles } from '../styles/useTheme';
import { Text } from './Text';

interface Props extends ComponentProps<typeof Text> {
  parts: readonly Part[];
}

/** Text with its matches marked. */
export function Excerpt({ parts, variant, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const mark = [styles.mark, variant !== 'mono' && styles.bold];
  return (
    <Text variant={variant} {...rest}>
      {parts.map(({ text, span }, at) =>
        span ? (
          <Text key={at} variant={variant} tone="orange" style={mark}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = makeStyles((theme) => ({
  mark: { backgroundColor: theme.tint.orange, borderRadius: space.xs },
  bold: { fontWeight: '700' },
}));
