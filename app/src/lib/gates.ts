import type { Tier } from '@daymark/core/accounts/user';

/** What the traveller was doing, which leads the screen that opens. */
export type GateReason =
  | 'second-trip'
  | 'quota'
  | 'picks'
  | 'paste'
  | 'assistant'
  | 'add-booking'
  | 'share'
  | 'copy-trip'
  | 'book-hotel'
  | 'premium'
  | 'session-ended';

export type Gate = { needs: 'member' | 'premium'; reason?: GateReason };

export function isEnough(tier: Tier, needs: Gate['needs']): boolean {
  return needs === 'premium' ? tier === 'premium' : tier !== 'guest';
}

export type Lead = { title: string; message: string };

export type Leads = Partial<Record<GateReason, Lead>> & { usual: Lead };

export function leadFor(leads: Leads, reason: GateReason | undefined): Lead {
  return (reason && leads[reason]) ?? leads.usual;
}
