import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { describeError, showToast } from '../../context/toasts';
import { useDraft } from '../../context/useDraft';
import { PAGE_LIMIT } from '../../domain/records/notes';
import {
  pageDraftName,
  saveAcrossPages,
  savePage,
  type NotebookPage,
  type PageEdit,
} from '../../services/notebooks';

/** Every keystroke reaches the draft at once, and the page after this much quiet. */
const PAUSE_MS = 400;

export interface PageText {
  text: string;
  change: (text: string) => void;
  unsaved: boolean;
  tooLong: boolean;
  failure?: string;
  /** Another device's version has arrived under the text being typed. */
  replaced: boolean;
  save: () => void;
  saveAcrossPages: () => void;
  showStored: () => void;
}

/** A page's text, saved as it changes. While `editing`, no download replaces what was typed. */
export function usePageText(page: NotebookPage, editing: boolean): PageText {
  const draft = useDraft<{ edit: PageEdit }>(pageDraftName(page.id));
  const { edit } = draft.typed;
  const [saved, setSaved] = useState<NotebookPage>();
  const [failure, setFailure] = useState<string>();
  const lastSaved = useRef<string>(undefined);

  const caughtUp = !!saved && page.updatedAt >= saved.updatedAt;
  if (caughtUp && !editing && !edit) setSaved(undefined);
  const text = (edit ?? saved ?? page).body;
  const tooLong = text.length > PAGE_LIMIT;

  const commit = (write: typeof savePage): void => {
    draft
      .commit(async (tx, typed) => {
        const result =
          typed.edit && (await write(tx, page.id, { ...typed.edit, lastSaved: lastSaved.current }));
        if (!result) return undefined;
        lastSaved.current = result.page.body;
        // Held before the draft lets go, or the input would flash the old text and lose its caret.
        setSaved(result.page);
        return result;
      })
      .then(
        (result) => {
          setFailure(undefined);
          if (result?.keptOther) showToast(t('notebooks.keptOther'));
        },
        (error: unknown) => setFailure(describeError(error)),
      );
  };
  const save = (): void => {
    if (edit && !tooLong) commit(savePage);
  };

  const saveLatest = useEffectEvent(save);
  useEffect(() => {
    const pause = setTimeout(saveLatest, editing ? PAUSE_MS : 0);
    return () => clearTimeout(pause);
  }, [edit, editing]);
  useEffect(() => () => saveLatest(), []);

  return {
    text,
    change: (body) => draft.change({ edit: { body, base: edit?.base ?? text } }),
    unsaved: !!edit,
    tooLong,
    failure,
    replaced: caughtUp && !edit && page.body !== text,
    save,
    saveAcrossPages: () => commit(saveAcrossPages),
    showStored: () => setSaved(undefined),
  };
}
