import { getBackoffMs } from '@/lib/backoff';
import { isRefusal } from '@/services/api/problem';
import type { Store } from '@/storage/store';

import type { QueuedChange, TripChange } from './changes';

type QueueOptions = {
  store: Pick<Store<QueuedChange>, 'readAll' | 'write' | 'remove'>;
  send: (entry: QueuedChange, ageMs: number) => Promise<void>;
  now: () => number;
  newKey: () => string;
  onChange: () => void;
  onRefused: (error: unknown) => void;
};

export type EditQueue = {
  pending: () => QueuedChange[];
  /** Gives the change's key, or undefined if it could not be saved. A held change lets later ones pass. */
  add: (change: TripChange, holdMs?: number) => string | undefined;
  /** Takes back a change that is still held. */
  withdraw: (key: string) => void;
  /** Sends now, without waiting out a back-off. */
  drain: () => Promise<void>;
  stop: () => void;
};

/** Changes are saved first, then sent one at a time in the order in which they were made. */
export function createEditQueue({
  store,
  send,
  now,
  newKey,
  onChange,
  onRefused,
}: QueueOptions): EditQueue {
  const holds = new Map<string, ReturnType<typeof setTimeout>>();
  let entries = store.readAll().sort((one, other) => one.position - other.position);
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isSending = false;
  let isStopped = false;

  function forget(key: string): void {
    store.remove(key);
    entries = entries.filter((entry) => entry.key !== key);
    onChange();
  }

  /** Whether the server has given its last word on the change. */
  async function settle(entry: QueuedChange): Promise<boolean> {
    try {
      await send(entry, Math.max(0, now() - entry.madeAtMs));
      return true;
    } catch (error) {
      if (!isRefusal(error)) return false;
      onRefused(error);
      return true;
    }
  }

  async function drain(): Promise<void> {
    const entry = entries.find(({ key }) => !holds.has(key));
    if (!entry || isSending || isStopped) return;
    clearTimeout(retry);
    isSending = true;
    const isSettled = await settle(entry);
    isSending = false;
    failures = isSettled ? 0 : failures + 1;
    if (isSettled) {
      forget(entry.key);
      return drain();
    }
    if (!isStopped) retry = setTimeout(drain, getBackoffMs(failures));
  }

  function release(key: string): void {
    holds.delete(key);
    void drain();
  }

  return {
    pending: () => entries,
    add: (change, holdMs) => {
      const key = newKey();
      const entry = { key, position: (entries.at(-1)?.position ?? 0) + 1, madeAtMs: now(), change };
      if (!store.write(key, entry)) return undefined;
      entries = [...entries, entry];
      if (holdMs)
        holds.set(
          key,
          setTimeout(() => release(key), holdMs),
        );
      onChange();
      void drain();
      return key;
    },
    withdraw: (key) => {
      clearTimeout(holds.get(key));
      if (holds.delete(key)) forget(key);
    },
    drain,
    stop: () => {
      isStopped = true;
      [retry, ...holds.values()].forEach((timer) => clearTimeout(timer));
    },
  };
}
