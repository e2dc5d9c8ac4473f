import type { ReactNode } from 'react';

export function ProHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}
