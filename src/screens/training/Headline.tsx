import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconSquare, type IconName } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { radius, space, type Tone } from '../../styles/theme';

interface Props {
  /** What crowns a result. */
  verdict?: { icon: IconName; tone: Tone; title: string };
  figure?: string;
  caption: string;
  /** Buttons. */
  children?: ReactNode;
}

/** The card that a screen leads with: one large figure, and what to do about it. */
export function Headline({ verdict, figure, caption, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Column gap={space.xs} style={styles.middle}>
        {verdict && (
          <>
            <IconSquare name={verdict.icon} tone={verdict.tone} size={72} />
            <Text role="heading" aria-level={2} variant="title" centered style={styles.title}>
              {verdict.title}
            </Text>
          </>
        )}
        {!!figure && (
          <Text
            variant="display"
            tone={verdict?.tone}
            centered
            maxFontSizeMultiplier={1.4}
            style={verdict ? styles.result : styles.figure}
          >
            {figure}
          </Text>
        )}
        <Text tone="muted" centered>
          {caption}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg },
  middle: { alignItems: 'center', paddingVertical: space.sm },
  title: { marginTop: space.sm },
  figure: { fontSize: 40 },
  result: { fontSize: 64 },
});
