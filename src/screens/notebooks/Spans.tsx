import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { Span } from '../../domain/markdown/readMarkdown';
import { linkProps } from '../../platform/linkProps';
import { MONO_FONT } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';

/** Styled runs of text. They take their size and colour from the `Text` that they are in. */
export function Spans({ spans }: { spans: readonly Span[] }): ReactElement[] {
  const styles = useStyles();
  return spans.map(({ text, bold, italic, struck, code, link }, at) => (
    <Text
      key={at}
      style={[
        bold && styles.bold,
        italic && styles.italic,
        code && styles.code,
        !!link && styles.link,
        struck && styles.struck,
      ]}
      {...(link && linkProps(link))}
    >
      {text}
    </Text>
  ));
}

const useStyles = makeStyles((theme) => ({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  link: { color: theme.ink.cyan, textDecorationLine: 'underline' },
  code: {
    paddingHorizontal: 5,
    borderRadius: 6,
    fontFamily: MONO_FONT,
    fontWeight: 'normal',
    backgroundColor: theme.tint.muted,
  },
}));
