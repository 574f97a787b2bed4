import { useRef, useState } from 'react';

interface Attempt {
  /** Ignored while an earlier task is running, so that a double tap acts once. */
  run(task: () => Promise<unknown>): void;
  busy: boolean;
  /** Why the last task failed. */
  failure: string | null;
}

export function useAttempt(): Attempt {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, failure: null as string | null });

  async function run(task: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, failure: null });
    const failure = await task().then(
      () => null,
      (error: Error) => error.message
    );
    running.current = false;
    setState({ busy: false, failure });
  }

  return { ...state, run };
}
