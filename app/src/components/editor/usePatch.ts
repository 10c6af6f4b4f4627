import { clashingFields, invalid, type Patch, patchBetween, Refusal } from '@chores/core';
import { useRef } from 'react';

/**
 * Sends what differs between the opened record and the form. If a field changed meanwhile, as the
 * stock does with each redemption, the form says so under it, and saving again replaces it.
 */
export function usePatch() {
  const told = useRef<Record<string, unknown>>({});

  return async <Fields extends object>(
    opened: { [Field in keyof NoInfer<Fields>]: unknown },
    edited: Fields,
    send: (body: Patch<Fields>) => Promise<unknown>,
  ): Promise<void> => {
    const patch = patchBetween({ ...opened, ...told.current } as Fields, edited);
    if (!patch) return;
    try {
      await send(patch);
    } catch (error) {
      const current = error instanceof Refusal && error.details.current;
      if (!current) throw error;
      const messages: Record<string, string> = {};
      for (const field of clashingFields(current, patch)) {
        told.current[field] = current[field];
        messages[field] =
          `Meanwhile this became ${JSON.stringify(current[field] ?? 'empty')}. Save again to replace it.`;
      }
      throw invalid(messages);
    }
  };
}
