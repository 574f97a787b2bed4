import { spendableMinutes } from '@/features/balance/lib/spending';
import { formatTenths } from '@/shared/format';

interface ShieldText {
  title: string;
  subtitle: string;
  primaryButtonLabel: string;
  /** The button's label where it can open Earned Time. */
  openAppButtonLabel: string;
}

// The button cannot always open our app, so each of these names it.
function describeBalance(balanceTenths: number): string {
  if (balanceTenths === 0) return 'You have no minutes. Open Earned Time to earn some.';
  const balance = `You have ${formatTenths(balanceTenths)} min`;
  return spendableMinutes(balanceTenths) < 1
    ? `${balance}, too little to unlock. Open Earned Time to earn more.`
    : `${balance}. Open Earned Time to unlock, or to earn more.`;
}

/** What the shield says over a blocked app or website. */
export function shieldText(blockedName: string, balanceTenths: number): ShieldText {
  return {
    title: `${blockedName} is locked`,
    subtitle: describeBalance(balanceTenths),
    primaryButtonLabel: 'Close',
    openAppButtonLabel: 'Open Earned Time',
  };
}
