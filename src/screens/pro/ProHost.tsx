import type { ReactElement, ReactNode } from 'react';
import { BillingProvider } from '../../context/billing';
import { UpdateGate } from './UpdateGate';

export function ProHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <BillingProvider>
      <UpdateGate>{children}</UpdateGate>
    </BillingProvider>
  );
}
