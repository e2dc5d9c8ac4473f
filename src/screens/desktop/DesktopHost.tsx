import { t } from 'i18next';
import type { ReactElement } from 'react';
import { showShortcuts, useDesktop } from '../../context/desktop';
import { showToast } from '../../context/toasts';
import { useAfterLaunch } from '../../context/useAfterLaunch';
import { useServices } from '../../context/workspace';
import { useShortcuts } from '../../platform/useShortcuts';
import { reloadIntoNewVersion, settleOnDevice } from '../../platform/webApp';
import { later } from '../later';
import { go } from '../navigate';
import { DropTarget } from './DropTarget';
import { GO_KEYS } from './shortcuts';

const ShortcutsSheet = later('ShortcutsSheet');

function offerNewVersion(): void {
  useDesktop.setState({ newVersion: true });
  showToast(t('desktop.newVersion'), { label: t('desktop.reload'), onPress: reloadIntoNewVersion });
}

/** What makes the web build a desktop app: offline starts, shortcuts and dropped files. */
export function DesktopHost(): ReactElement {
  const { serviceWorkerUrl } = useServices();
  const helping = useDesktop((desktop) => desktop.shortcutsShown);
  useAfterLaunch(() => settleOnDevice(serviceWorkerUrl, offerNewVersion));
  useShortcuts({
    '$mod+k': () => go('Search'),
    'Shift+?': () => showShortcuts(true),
    '?': () => showShortcuts(true),
    ...Object.fromEntries(GO_KEYS.map(([letter, section]) => [`g ${letter}`, () => go(section)])),
  });
  return (
    <>
      <DropTarget />
      {helping && <ShortcutsSheet onClose={() => showShortcuts(false)} />}
    </>
  );
}
