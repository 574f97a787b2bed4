import type { IconName } from '@/shared/ui/Icon';
import type { Tone } from '@/theme/colors';

import type { Cause } from '../lib/guide';
import type { StatusKind } from '../lib/status';

interface StatusLook {
  symbol: IconName;
  border: Tone;
  fill: Tone;
  ink: Tone;
}

const IDLE = { border: 'muted', fill: 'muted', ink: 'background' } as const;
const WAITING = { border: 'text', fill: 'text', ink: 'background' } as const;

export const STATUS_LOOKS: Record<StatusKind, StatusLook> = {
  starting: { ...IDLE, symbol: 'camera' },
  stopped: { ...IDLE, symbol: 'pause' },
  placing: { ...WAITING, symbol: 'account-search' },
  countdown: { ...WAITING, symbol: 'timer-outline' },
  counting: { symbol: 'check-circle', border: 'accent', fill: 'accent', ink: 'onAccent' },
  hint: { ...WAITING, symbol: 'alert-circle', border: 'accent' },
  warning: { ...WAITING, symbol: 'alert-circle', border: 'warning' },
  broken: { ...WAITING, symbol: 'restart', border: 'accent' },
  lost: { symbol: 'eye-off', border: 'warning', fill: 'warning', ink: 'onWarning' },
  fault: { symbol: 'camera-off', border: 'fault', fill: 'fault', ink: 'onFault' },
};

export const CAUSE_SYMBOLS: Record<Cause, IconName | null> = {
  left: 'arrow-left-bold',
  right: 'arrow-right-bold',
  tiltUp: 'arrow-up-bold',
  tiltDown: 'arrow-down-bold',
  sideways: 'phone-rotate-landscape',
  back: 'arrow-collapse-all',
  closer: 'arrow-expand-all',
  standing: 'arrow-collapse-down',
  upperBody: 'human',
  handled: 'vibrate',
  leaning: 'angle-acute',
  rolled: 'spirit-level',
  dark: 'lightbulb-on',
  faint: 'lightbulb-on',
  hidden: null,
};
