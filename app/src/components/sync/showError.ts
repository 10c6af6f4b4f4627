import { messageOf } from '@/api/errors';
import { toast } from '@/stores/toastStore';

export const showError = (error: unknown): void =>
  toast({ message: messageOf(error), tone: 'danger' });
