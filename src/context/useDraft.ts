import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { Draft, type DraftState } from '../services/draft';
import { showError } from './toasts';
import { useStore } from './workspace';

/** The unsaved text under a name. Forms reach it through `useForm`. */
export function useDraft<Values extends object>(
  name: string,
): DraftState<Values> & Pick<Draft<Values>, 'change' | 'discard' | 'commit'> {
  const store = useStore();
  const draft = useMemo(() => new Draft<Values>(store, name), [store, name]);
  useEffect(() => void draft.load().catch(showError), [draft]);
  const { change, discard, commit } = draft;
  return { ...useSyncExternalStore(draft.subscribe, draft.state), change, discard, commit };
}
