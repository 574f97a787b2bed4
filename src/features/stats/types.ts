export type StatName = 'screen_view' | 'session_completed';

export interface StatEvent {
  name: StatName;
  screen: string | null;
  /** Never changes once set, so the endpoint can drop a batch that it gets twice. */
  ts: string;
}

export interface StatsService {
  track(name: StatName, screen?: string): Promise<void>;
  flush(): Promise<void>;
}
