import { skipToken, useQuery } from '@tanstack/react-query';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import type { Billing } from '../services/billing/billing';
import { isUnconfirmed, withRefusals } from '../services/billing/failures';
import { useAccount } from './account';
import { useServices } from './workspace';

export const UNFINISHED_PURCHASES = ['unfinishedPurchases'];

const BillingContext = createContext<Billing | undefined>(undefined);

/** Undefined where Pro cannot be bought: in a browser, or in a build without accounts. */
export const useBilling = (): Billing | undefined => useContext(BillingContext);

/** Also picks up unfinished purchases: at launch, at sign-in, on reconnect and on coming back. */
export function BillingProvider({ children }: { children: ReactNode }): ReactElement {
  const { pro } = useServices();
  const { available, user, verifyPurchase } = useAccount();
  const [billing] = useState(() =>
    available ? pro.createBilling?.(withRefusals(verifyPurchase)) : undefined,
  );
  useQuery({
    queryKey: [...UNFINISHED_PURCHASES, user?.uid],
    queryFn: billing && user ? () => billing.entitlement() : skipToken,
    staleTime: 60 * 60_000,
    refetchOnReconnect: 'always',
    gcTime: 0,
    retry: (_, error) => isUnconfirmed(error),
  });
  return <BillingContext value={billing}>{children}</BillingContext>;
}
