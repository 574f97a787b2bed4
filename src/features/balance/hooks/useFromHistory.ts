import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useHistoryRevision } from '../history';

interface Lookup<T> {
  /** Null until it has been read, and after a failure. */
  value: T | null;
  failure: Error | null;
}

/** What `read` finds in history, read again whenever history or `read` changes. */
export function useFromHistory<T>(read: () => Promise<T>): Lookup<T> & { retry: () => void } {
  const [lookup, setLookup] = useState<Lookup<T>>({ value: null, failure: null });
  const [retries, setRetries] = useState(0);
  // A screen under another does not keep up, so that Finish does not pay for Home's chart.
  const isFocused = useIsFocused();
  const [revision, setRevision] = useState(useHistoryRevision.getState);
  const latest = useHistoryRevision((current) => (isFocused ? current : revision));
  if (latest !== revision) setRevision(latest);

  useEffect(() => {
    let isLatest = true;
    read().then(
      (value) => isLatest && setLookup({ value, failure: null }),
      (failure: Error) => isLatest && setLookup({ value: null, failure })
    );
    return () => void (isLatest = false);
  }, [read, revision, retries]);

  return { ...lookup, retry: () => setRetries(retries + 1) };
}
