import { useContext, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View, type TextInput } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Input } from '../../components/Input';
import { Column, Inline } from '../../components/Layout';
import { FloatingHeight } from '../../components/Page';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { FORMATS } from '../../domain/markdown/formats';
import { PAGE_LIMIT } from '../../domain/records/notes';
import { radius, space } from '../../styles/theme';
import { makeStyles, useReadableWidth } from '../../styles/useTheme';
import { useTextEdits } from '../shared/useTextEdits';
import { PageNotices } from './PageNotices';
import type { PageText } from './usePageText';

const TOOLS: { format: keyof typeof FORMATS; icon?: IconName; letter?: string }[] = [
  { format: 'heading', letter: 'H' },
  { format: 'bold', letter: 'B' },
  { format: 'list', icon: 'list' },
  { format: 'checkBox', icon: 'checkbox-outline' },
  { format: 'code', icon: 'code-slash' },
  { format: 'link', icon: 'link' },
];

/** A page as it is typed. It fills the room above the keyboard. */
export function PageEditor({ page }: { page: PageText }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginBottom = useContext(FloatingHeight);
  const readable = useReadableWidth();
  const input = useRef<TextInput>(null);
  const { apply, inputProps } = useTextEdits(page.text, page.change, { startAtEnd: true });
  const stuck = page.tooLong || !!page.failure;
  const progress = page.unsaved ? 'saving' : 'saved';

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.room}>
      <Column grow gap={space.sm} style={[styles.desk, readable, { marginBottom }]}>
        <PageNotices page={page} />
        <View style={styles.paper}>
          <Inline gap={0} style={styles.tools}>
            {TOOLS.map(({ format, icon, letter }) => (
              <Touchable
                key={format}
                aria-label={t(`markdown.formats.${format}`)}
                style={styles.tool}
                onPress={() => {
                  apply(FORMATS[format]);
                  input.current?.focus();
                }}
              >
                {icon ? <Icon name={icon} /> : <Text variant="strong">{letter}</Text>}
              </Touchable>
            ))}
          </Inline>
          <Input
            ref={input}
            multiline
            autoFocus
            aria-label={t('notebooks.pageText')}
            aria-invalid={page.tooLong}
            placeholder={t('notebooks.prompt')}
            value={page.text}
            onChangeText={page.change}
            style={styles.input}
            {...inputProps}
          />
        </View>
        <Inline wrap style={styles.status}>
          <Text variant="caption" tone={stuck ? 'bad' : 'muted'}>
            {t(`notebooks.status.${stuck ? 'notSaved' : progress}`)}
          </Text>
          <Text variant="caption" tone={page.tooLong ? 'bad' : 'muted'}>
            {t('notebooks.length', { length: page.text.length, limit: PAGE_LIMIT })}
          </Text>
        </Inline>
      </Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((theme) => ({
  room: { flex: 1 },
  desk: { padding: space.md, paddingBottom: space.sm },
  paper: { flex: 1, borderRadius: radius.md, backgroundColor: theme.card, boxShadow: theme.shadow },
  tools: { paddingHorizontal: space.xs, borderBottomWidth: 1, borderColor: theme.line },
  tool: { alignItems: 'center', borderRadius: radius.sm },
  input: {
    flex: 1,
    padding: space.md,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: theme.text,
    fontSize: 16,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
  status: { justifyContent: 'space-between', paddingHorizontal: space.xs },
}));
