import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { space } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';

interface Props {
  title: string;
  message: string;
  children?: ReactNode;
}

/** A whole-window page under the logo, for what comes before the tabs or in place of them. */
export function CenteredPage({ title, message, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column style={styles.head}>
            <Logo size={88} />
            <Text role="heading" aria-level={1} variant="display" centered>
              {title}
            </Text>
            <Text tone="muted" centered>
              {message}
            </Text>
          </Column>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: 460,
    padding: space.lg,
  },
  head: { alignItems: 'center', marginBottom: space.sm },
}));
