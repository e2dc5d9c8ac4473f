import { QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { AppServices } from '../services/appServices';
import type { Store } from '../services/database/store';
import type { Topic } from '../services/database/transaction';

export interface Workspace {
  store: Store;
  services: AppServices;
}

const WorkspaceContext = createContext<Workspace | null>(null);

function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('The workspace is not open');
  return workspace;
}

export const useStore = (): Store => useWorkspace().store;
export const useServices = (): AppServices => useWorkspace().services;

/** Reads again what is on screen and forgets the rest, so that no screen opens on old data. */
async function refresh(client: QueryClient, changed: ReadonlySet<Topic>): Promise<void> {
  const predicate = (query: Query): boolean =>
    ((query.meta?.topics ?? []) as Topic[]).some((topic) => changed.has(topic));
  const unwatched = {
    predicate: (query: Query) => predicate(query) && query.getObserversCount() === 0,
  };
  client.removeQueries(unwatched);
  await client.cancelQueries({ predicate });
  // A form that closes on this very save has let go of its reads by now.
  client.removeQueries(unwatched);
  await client.invalidateQueries({ predicate });
}

export function WorkspaceProvider({
  workspace,
  children,
}: {
  workspace: Workspace;
  children: ReactNode;
}): ReactElement {
  const [client] = useState(() => new QueryClient());
  useEffect(
    () => workspace.store.subscribe((changed) => void refresh(client, changed)),
    [workspace, client],
  );
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}
