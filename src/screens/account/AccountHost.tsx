import type { ReactNode } from 'react';

export function AccountHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}
