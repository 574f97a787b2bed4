/** 'unknown' lasts for a moment after launch, until the system has answered. */
export type ScreenTimeAccess = 'unknown' | 'approved' | 'denied' | 'notAsked' | 'unsupported';

/** What the system's picker returns. Only the system can read the tokens. */
export interface AppPick {
  /** Null when nothing is picked. */
  tokens: string | null;
  appCount: number;
  categoryCount: number;
  websiteCount: number;
}

export interface BlockSelection extends AppPick {
  id: string;
  tokens: string;
  updatedAt: string;
  /** Access was withdrawn after this was picked, which voids its tokens. */
  voided: boolean;
}

export interface SystemPickerProps {
  initial: AppPick;
  /** A cancelled picker returns what it started with. */
  onClose: (pick: AppPick) => void;
}

/**
 * What the app last did to the shield for an unlock. The shield and the ledger cannot change in
 * one step, so after a kill or a failed save this note says how much of the unlock was used.
 */
export interface ShieldNote {
  unlockId: string;
  /** Absent until the app itself has relocked. */
  unusedMs?: number;
}

/** All that differs between an iPhone, Android and the browser. */
export interface ScreenTime {
  readAccess(): Promise<ScreenTimeAccess>;
  /** Shows the system's prompt. May reject on a refusal. */
  requestAccess(): Promise<void>;
  /** What the first selection holds that the second does not. Null when that is nothing. */
  subtract(tokens: string, otherTokens: string): string | null;
  /** Sets what the next `raiseShield` and any scheduled relock will cover. */
  setSelection(tokens: string | null): void;
  raiseShield(): void;
  liftShield(): void;
  isShieldUp(): boolean;
  /** Has the system raise the shield at that time, in place of any earlier relock. */
  scheduleRelock(atMs: number): Promise<void>;
  scheduledRelockMs(): number | null;
  cancelRelock(): void;
  readNote(): ShieldNote | null;
  writeNote(note: ShieldNote): void;
  /** Removes the shield and everything else that the app has set. */
  reset(): void;
}
