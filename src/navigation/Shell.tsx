import type { ReactElement } from 'react';
import { usePreferences } from '../context/preferences';
import { AccountHost } from '../screens/account/AccountHost';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ProHost } from '../screens/pro/ProHost';
import { PlayerHost } from '../screens/study/PlayerHost';
import { Navigator } from './Navigator';

/** Everything on screen once the workspace is open. */
export function Shell(): ReactElement {
  const onboarded = usePreferences((preferences) => preferences.onboarded);
  return (
    <AccountHost>
      <ProHost>
        {onboarded ? (
          <>
            <Navigator />
            <PlayerHost />
          </>
        ) : (
          <OnboardingScreen />
        )}
      </ProHost>
    </AccountHost>
  );
}
