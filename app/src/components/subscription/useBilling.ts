import { useEffect, useState } from 'react';
import { messageOf } from '@/api';
import { toast } from '@/components/common';
import type { BillingGateway } from '@/gateways/billing';
import { bestEffort } from '@/offline/storage/rows';

type Step = Exclude<keyof BillingGateway, 'getStatus'>;

const SUCCESS: Partial<Record<Step, string>> = {
  purchase: 'Subscribed. The whole family is covered.',
  restore: 'Purchase restored',
};

/** Runs one step with the store at a time. The status on screen is always the server's. */
export function useBilling(gateway: BillingGateway) {
  const [busy, setBusy] = useState<Step | null>(null);
  const [error, setError] = useState<string | null>(null);
  useEffect(() => bestEffort(gateway.getStatus()), [gateway]);

  async function run(step: Step): Promise<void> {
    if (busy) return;
    setBusy(step);
    setError(null);
    try {
      const status = await gateway[step]();
      const message = SUCCESS[step];
      if (message && (status === 'active' || status === 'grace')) toast({ message });
    } catch (thrown) {
      setError(messageOf(thrown));
    }
    setBusy(null);
  }

  return {
    error,
    /** The props of the button for a step. */
    button: (step: Step) => ({ loading: busy === step, onPress: () => void run(step) }),
  };
}
