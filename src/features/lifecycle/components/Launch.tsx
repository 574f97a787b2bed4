import { useLifecycle } from '../hooks/useLifecycle';
import { DataFault } from './DataFault';
import { Routes } from './Routes';

/** Loads the saved data at once, and shows the outcome when there are fonts to show it in. */
export function Launch({ fontsSettled }: { fontsSettled: boolean }) {
  const launch = useLifecycle();
  if (!fontsSettled) return null;
  if (launch.phase === 'failed') return <DataFault error={launch.error} onRetry={launch.retry} />;
  return launch.phase === 'ready' && <Routes />;
}
