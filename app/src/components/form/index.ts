export { useLeaveGuard } from '@/hooks/useLeaveGuard';
export { showFieldErrors } from './errors';
export { FieldFrame } from './FieldFrame';
export { Input } from './Input';
export { Outline } from './Outline';
export { TextField } from './TextField';
export { useField } from './useField';
export * from './useSchemaForm';
