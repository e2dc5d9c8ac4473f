import { useEffect, useState, type ComponentType } from 'react';

/**
 * A component whose code is fetched when first shown. It stands in for `React.lazy`, which holds
 * content back for 300 ms once a fallback has shown, however fast the code arrives.
 */
export function lazyPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const cache: { Part?: ComponentType<Props> } = {};
  const fetchPart = async (): Promise<typeof cache> => ({ Part: (cache.Part ??= await load()) });

  return function LazyPart(props: Props) {
    const [{ Part, error }, setState] = useState<typeof cache & { error?: unknown }>({ ...cache });
    useEffect(() => {
      if (!Part) fetchPart().then(setState, (failure: unknown) => setState({ error: failure }));
    }, [Part]);
    if (error) throw error;
    return Part ? <Part {...props} /> : null;
  };
}
