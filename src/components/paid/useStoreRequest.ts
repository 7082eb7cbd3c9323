import { useRef, useState } from 'react';
import type { Plan } from '../../rules/types';
import {
  buyPlan,
  restorePurchases,
  type PurchaseOutcome,
} from '../../store/purchases';

type Request = Plan | 'restore';

interface StoreRequest {
  /** What the store is working on. */
  running: Request | null;
  send: (request: Request) => void;
}

/** One purchase or restore at a time. */
export const useStoreRequest = (
  onOutcome: (outcome: PurchaseOutcome) => void
): StoreRequest => {
  const [running, setRunning] = useState<Request | null>(null);
  // State alone would let two taps in one frame through.
  const busy = useRef(false);

  const send = async (request: Request): Promise<void> => {
    if (busy.current) return;
    busy.current = true;
    setRunning(request);
    onOutcome(
      await (request === 'restore' ? restorePurchases() : buyPlan(request))
    );
    busy.current = false;
    setRunning(null);
  };

  return { running, send: (request) => void send(request) };
};
