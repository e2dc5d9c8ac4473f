import { t } from 'i18next';
import type { Action } from '../../components/MenuSheet';
import { showError } from '../../context/toasts';
import { saveFile } from '../../platform/fileAccess';

/** The menu entry that hands the player a Markdown file. */
export function exportMarkdown(title: string, write: () => Promise<string>): Action {
  return {
    icon: 'share-outline',
    label: t('markdown.export'),
    onPress: () =>
      void write()
        .then((text) => saveFile(`${title}.md`, 'text/markdown', text))
        .catch(showError),
  };
}
