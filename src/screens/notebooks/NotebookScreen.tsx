import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { Action } from '../../components/MenuSheet';
import { Page } from '../../components/Page';
import { useDelete, useWrite } from '../../context/actions';
import { useLive } from '../../context/live';
import { useStore } from '../../context/workspace';
import { addPage, listOutlines, notebookAsMarkdown, type Notebook } from '../../services/notebooks';
import { space } from '../../styles/theme';
import { useIsWide } from '../../styles/useTheme';
import { go, goBack } from '../navigate';
import { exportMarkdown } from '../shared/exportMarkdown';
import { SplitScreen } from '../shared/SplitScreen';
import { WithRecord } from '../shared/WithRecord';
import { NotebookSheet } from './NotebookSheet';
import { PageList } from './PageList';
import { PageScreen } from './PageScreen';

interface Props {
  notebook: Notebook;
  pageId?: string;
}

/** A notebook's pages, and the open one. */
export function NotebookScreen({ notebook, pageId }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const write = useWrite();
  const remove = useDelete();
  const wide = useIsWide();
  const { id, title } = notebook;
  const outlines = useLive(['outlines', id], ['notebookPages'], (db) => listOutlines(db, id));
  const [renaming, setRenaming] = useState(false);

  // A wide screen opens on the first page, and stays on it if the order changes under the player.
  const [firstId, setFirstId] = useState<string>();
  if (outlines?.[0] && !outlines.some((page) => page.id === firstId)) setFirstId(outlines[0].id);
  const openId = pageId ?? (wide && outlines?.length ? firstId : undefined);

  const add: Action = {
    icon: 'add',
    label: t('notebooks.addPage'),
    onPress: () =>
      write((tx) => addPage(tx, id), {
        once: 'addPage',
        onDone: (page) => go('Notebooks', { id, pageId: page.id }),
      }),
  };
  const menu: Action[] = [
    exportMarkdown(title, () => notebookAsMarkdown(store, notebook)),
    { icon: 'create-outline', label: t('notebooks.edit'), onPress: () => setRenaming(true) },
    {
      icon: 'trash-outline',
      tone: 'bad',
      label: t('notebooks.delete'),
      onPress: () => remove('notebooks', id, goBack),
    },
  ];
  const detail = openId ? (
    <WithRecord type="notebookPages" id={openId}>
      {(page) => <PageScreen page={page} outlines={outlines ?? []} />}
    </WithRecord>
  ) : null;

  return (
    <SplitScreen anyGame title={title} menu={menu} detail={detail}>
      <Page>
        {wide && (
          <Button
            compact
            kind="plain"
            icon="chevron-back"
            label={t('notebooks.all')}
            style={styles.back}
            onPress={goBack}
          />
        )}
        {outlines?.length === 0 && (
          <EmptyState icon="document-outline" message={t('notebooks.noPages')} action={add} />
        )}
        {!!outlines?.length && (
          <PageList notebookId={id} outlines={outlines} openId={openId} add={add} />
        )}
      </Page>
      {renaming && <NotebookSheet notebook={notebook} onClose={() => setRenaming(false)} />}
    </SplitScreen>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', paddingLeft: 0, marginBottom: space.xs },
});
