import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Inline } from '../../components/Layout';
import type { Action } from '../../components/MenuSheet';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useDelete } from '../../context/actions';
import type { NotebookPage, PageOutline } from '../../services/notebooks';
import { space } from '../../styles/theme';
import { useIsWide } from '../../styles/useTheme';
import { goBack } from '../navigate';
import type { Routes } from '../routes';
import { Screen } from '../shared/Screen';
import { Markdown } from './Markdown';
import { PageEditor } from './PageEditor';
import { PageNotices } from './PageNotices';
import { usePageText } from './usePageText';

interface Props {
  page: NotebookPage;
  /** Every page of its notebook. */
  outlines: readonly PageOutline[];
}

export function PageScreen({ page, outlines }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<Routes, 'Notebooks'>>();
  const wide = useIsWide();
  const remove = useDelete();
  const [editing, setEditing] = useState(page.body === '');
  const words = usePageText(page, editing);
  // Text over the limit stays in the editor, where it can be shortened.
  if (words.tooLong && !editing) setEditing(true);
  const at = outlines.findIndex(({ id }) => id === page.id);

  const turnTo = (pageId?: string): void => navigation.setParams({ pageId });
  const write: Action = {
    icon: 'create-outline',
    label: t('notebooks.write'),
    onPress: () => setEditing(true),
  };
  const finish: Action = {
    icon: 'checkmark',
    label: t('common.done'),
    onPress: () => setEditing(false),
  };
  const tearOut: Action = {
    icon: 'trash-outline',
    tone: 'bad',
    label: t('notebooks.deletePage'),
    onPress: () => remove('notebookPages', page.id, wide ? turnTo : goBack),
  };
  const turner = (by: -1 | 1): ReactElement => (
    <IconButton
      icon={by < 0 ? 'chevron-back' : 'chevron-forward'}
      tone="cyan"
      label={t(by < 0 ? 'notebooks.previous' : 'notebooks.next')}
      disabled={!outlines[at + by]}
      onPress={() => turnTo(outlines[at + by]?.id)}
    />
  );

  return (
    <Screen
      title={t('notebooks.pageNumber', { number: at < 0 ? outlines.length + 1 : at + 1 })}
      actions={words.tooLong ? [] : [editing ? finish : write]}
      menu={[tearOut]}
    >
      {editing ? (
        <PageEditor page={words} />
      ) : (
        <Page>
          <PageNotices page={words} />
          <Card style={wide && styles.roomy}>
            <Markdown text={words.text} onChange={words.change} />
            {words.text.trim() === '' && (
              <EmptyState icon="document-outline" message={t('notebooks.blank')} action={write} />
            )}
          </Card>
          <Inline style={styles.pager}>
            {turner(-1)}
            <Text variant="label" tone="muted">
              {t('notebooks.pageOf', { number: at + 1, total: outlines.length })}
            </Text>
            {turner(1)}
          </Inline>
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  roomy: { padding: space.lg },
  pager: { justifyContent: 'center' },
});
