import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { Action } from '../../components/MenuSheet';
import { ReorderList } from '../../components/ReorderList';
import { useWrite } from '../../context/actions';
import type { PageOutline } from '../../services/notebooks';
import { go } from '../navigate';
import { PageRow } from './PageRow';

/** Rows that can be dragged are all mounted, so a long notebook starts with this many. */
const FIRST_SHOWN = 30;

interface Props {
  notebookId: string;
  outlines: readonly PageOutline[];
  openId?: string;
  add: Action;
}

export function PageList({ notebookId, outlines, openId, add }: Props): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const unseen = outlines.slice(shown).map(({ id }) => id);
  return (
    <ReorderList
      items={outlines.slice(0, shown)}
      labelOf={(page) => page.title ?? t('notebooks.untitled')}
      onReorder={(ids) => write((tx) => tx.reorder('notebookPages', [...ids, ...unseen]))}
      renderRow={(page, at) => (
        <PageRow
          page={page}
          number={at + 1}
          selected={page.id === openId}
          onPress={() => go('Notebooks', { id: notebookId, pageId: page.id })}
        />
      )}
    >
      {unseen.length > 0 && (
        <Button
          kind="secondary"
          label={t('notebooks.morePages')}
          onPress={() => setShown(shown * 3)}
        />
      )}
      <Button {...add} />
    </ReorderList>
  );
}
