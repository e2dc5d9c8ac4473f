import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOUBLE_TAP_MS } from '../../../config/timing';
import { useWrite } from '../../../context/actions';
import { describeError, offerUndo, showToast } from '../../../context/toasts';
import { useDraft } from '../../../context/useDraft';
import { useStore } from '../../../context/workspace';
import { readSheet } from '../../../domain/frames/sheets/sheet';
import { importsAtOnce, proposeSource, type Source } from '../../../domain/frames/sheets/sources';
import type { PickedFile } from '../../../platform/files';
import { listCharacters } from '../../../services/characters';
import type { Transaction } from '../../../services/database/transaction';
import { importMoves, undoImport, type Receipt } from '../../../services/frames/importMoves';
import { previewPatch, type Patch } from '../../../services/frames/patchDay';
import { readFiles, type ReadFiles } from '../../../services/frames/readFiles';
import type { Game } from '../../../services/games';
import { go, goBack, navigationRef } from '../../navigate';
import { useProgress } from './ImportProgress';

export interface Importer {
  /** Empty until something has been read. */
  sources: readonly Source[];
  /** Set while the player looks over what the import would change. */
  patch: Patch | null;
  /** A sentence for each file that could not be read. */
  unread: readonly string[];
  /** Why the last step failed. */
  failure?: string;
  busy: boolean;
  pasted: string;
  setPasted: (text: string) => void;
  readPasted: () => void;
  read: (files: readonly PickedFile[]) => void;
  revise: (sources: readonly Source[]) => void;
  /** Imports, unless there are changes that the player has yet to see. */
  proceed: () => void;
}

/** The steps of an import: read, match, look over the changes, write. */
export function useImport(game: Game, characterId: string | undefined): Importer {
  const { t } = useTranslation();
  const store = useStore();
  const write = useWrite();
  const navigation = useNavigation();
  const paste = useDraft<{ text: string }>(`framePaste:${game.id}`);
  const [sources, setSources] = useState<readonly Source[]>([]);
  const [patch, setPatch] = useState<Patch | null>(null);
  const [unread, setUnread] = useState<string[]>([]);
  const [failure, setFailure] = useState<string>();
  const [busy, setBusy] = useState(false);
  const restUntil = useRef(0);
  const pasted = paste.typed.text ?? '';
  const pastedName = t('frameImport.pasted');

  const run = (step: () => Promise<void>, tapped = false): void => {
    if (performance.now() < restUntil.current) return;
    const tapOver = performance.now() + DOUBLE_TAP_MS;
    restUntil.current = Infinity;
    useProgress.setState(0);
    setBusy(true);
    setFailure(undefined);
    void step()
      .catch((error: unknown) => setFailure(describeError(error)))
      .finally(() => {
        // The second half of a double tap on Import must not land on Apply.
        restUntil.current = tapped ? tapOver : 0;
        setBusy(false);
      });
  };

  const announce = (receipt: Receipt): void => {
    const { imported, skipped, characterIds } = receipt;
    offerUndo(t('frameImport.result', { imported, skipped }), () =>
      write((tx) => undoImport(tx, receipt), {
        onDone: () => {
          showToast(t('frameImport.undone'));
          const shown = (navigationRef.getCurrentRoute()?.params ?? {}) as { id?: string };
          if (receipt.addedCharacterIds.some((id) => id === shown.id)) goBack();
        },
      }),
    );
    if (!navigation.isFocused()) return;
    const id = characterIds.length === 1 ? characterIds[0] : characterId;
    goBack();
    go('Frames', id ? { id } : {});
  };

  const commit = async (chosen: readonly Source[]): Promise<void> => {
    const work = (tx: Transaction): Promise<Receipt> =>
      importMoves(tx, game.id, chosen, (done, total) => useProgress.setState(done / total));
    announce(await (chosen[0]?.name === pastedName ? paste.commit(work) : store.write(work)));
  };

  const check = async (chosen: readonly Source[]): Promise<void> => {
    const changes = await previewPatch(store, game, chosen);
    if (!changes) return commit(chosen);
    setSources(chosen);
    setPatch(changes);
  };

  const take = async ({ sheets, failures }: ReadFiles): Promise<void> => {
    setUnread(
      failures.map(({ name, error }) =>
        t('frameImport.failed', { name, reason: describeError(error) }),
      ),
    );
    if (sheets.length === 0) return;
    const roster = await listCharacters(store, game.id);
    const open = roster.find(({ id }) => id === characterId || roster.length === 1)?.name ?? '';
    const proposed = sheets.map(({ name, sheet }) => proposeSource(name, sheet, roster, open));
    if (failures.length === 0 && importsAtOnce(proposed, open)) return check(proposed);
    setSources(proposed);
    setPatch(null);
  };

  return {
    sources,
    patch,
    unread,
    failure,
    busy,
    pasted,
    setPasted: (text) => paste.change({ text }),
    readPasted: () =>
      run(async () =>
        take({ sheets: [{ name: pastedName, sheet: readSheet(pasted) }], failures: [] }),
      ),
    read: (files) => run(async () => take(await readFiles(files))),
    revise: (revised) => {
      setSources(revised);
      setPatch(null);
      setFailure(undefined);
      if (revised.length === 0) setUnread([]);
    },
    proceed: () => run(() => (patch ? commit(sources) : check(sources)), true),
  };
}
