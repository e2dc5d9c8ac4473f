import type { TFunction } from 'i18next';
import type { Action } from '../../components/MenuSheet';
import { go } from '../navigate';

/** Opens the import, for the open character if there is one. */
export const importAction = (t: TFunction, characterId?: string): Action => ({
  label: t('frameImport.title'),
  icon: 'download-outline',
  onPress: () => go('FrameImport', characterId ? { characterId } : {}),
});
