import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { AppServices } from '../services/appServices';
import type { Store } from '../services/database/store';

export interface Workspace {
  store: Store;
  services: AppServices;
  queries: QueryClient;
}

const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('The workspace is not open');
  return workspace;
}

export const useStore = (): Store => useWorkspace().store;
export const useServices = (): AppServices => useWorkspace().services;

export function WorkspaceProvider({
  workspace,
  children,
}: {
  workspace: Workspace;
  children: ReactNode;
}): ReactElement {
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queries}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}
