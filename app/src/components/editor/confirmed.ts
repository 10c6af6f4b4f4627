import { confirm, toast } from '@/components/common';
import { showError } from '@/components/sync/showError';
import type { Confirmation } from '@/stores/sheetStore';

/** Makes an edit and says how it went. Resolves to whether it was made. */
export async function announced(change: () => Promise<unknown>, message: string): Promise<boolean> {
  try {
    await change();
    toast({ message });
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}

/** The same, after asking. */
export const confirmed = async (
  question: Confirmation,
  change: () => Promise<unknown>,
  message: string,
) => (await confirm(question)) && announced(change, message);
