import type { AnyFormApi } from '@tanstack/react-form';
import { confirm } from '@/stores/sheetStore';
import { useFormDirty } from './useSchemaForm';

/** The `onClose` of a sheet with a form, which asks before it drops what was typed. */
export function useSheetGuard(form: Pick<AnyFormApi, 'store'>, onClose: () => void): () => void {
  const dirty = useFormDirty(form);
  const close = async () => {
    const question = { title: 'Discard what you entered?', confirmLabel: 'Discard', danger: true };
    if (!dirty || (await confirm(question))) onClose();
  };
  return () => void close();
}
