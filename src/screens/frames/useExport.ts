import { showError } from '../../context/toasts';
import { useStore } from '../../context/workspace';
import { saveFile } from '../../platform/files';
import type { Character } from '../../services/characters';
import { exportTables } from '../../services/frames/tables';

export function useExport(): (name: string, characters: readonly Character[]) => void {
  const store = useStore();
  return (name, characters) =>
    void exportTables(store, characters)
      .then((csv) => saveFile(`${name}.csv`, 'text/csv', csv))
      .catch(showError);
}
