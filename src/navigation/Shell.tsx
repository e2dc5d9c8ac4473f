import type { ReactElement } from 'react';
import { usePreferences } from '../context/preferences';
import { useAfterLaunch } from '../context/useAfterLaunch';
import { useStore } from '../context/workspace';
import { AccountHost } from '../screens/account/AccountHost';
import { DesktopHost } from '../screens/desktop/DesktopHost';
import { loadAfterHome } from '../screens/later';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ProHost } from '../screens/pro/ProHost';
import { PlayerHost } from '../screens/study/PlayerHost';
import { Navigator } from './Navigator';
import { useLegalVisit } from './useLegalVisit';

/** Everything on screen once the workspace is open. */
export function Shell(): ReactElement {
  const onboarded = usePreferences((preferences) => preferences.onboarded);
  const readingLegal = useLegalVisit();
  const store = useStore();
  useAfterLaunch(async () => (await loadAfterHome()).tidyUp(store));
  return (
    <AccountHost>
      <ProHost>
        {onboarded || readingLegal ? (
          <>
            <Navigator />
            <PlayerHost />
            <DesktopHost />
          </>
        ) : (
          <OnboardingScreen />
        )}
      </ProHost>
    </AccountHost>
  );
}
