export { useLeaveGuard } from '@/hooks/useLeaveGuard';
export { showFieldErrors } from './errors';
export { FieldFrame } from './FieldFrame';
export { Input } from './Input';
export { useAppForm } from './useAppForm';
export { useField } from './useField';
export * from './useSchemaForm';
