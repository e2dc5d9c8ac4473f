import { getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { navigationRef } from '../screens/navigate';
import { ROUTES } from '../screens/routes';

const LEGAL = ['Terms', 'Privacy'] as const;

/** Whether the app was opened on its Terms or Privacy page, as the stores link, and is still there. */
export function useLegalVisit(): boolean {
  const [visiting, setVisiting] = useState(() =>
    LEGAL.some((name) => getLinkingURL()?.split(/[/?#]/).includes(ROUTES[name].path)),
  );
  useEffect(() => {
    if (!visiting) return undefined;
    return navigationRef.addListener('state', () =>
      setVisiting(LEGAL.some((name) => name === navigationRef.getCurrentRoute()?.name)),
    );
  }, [visiting]);
  return visiting;
}
