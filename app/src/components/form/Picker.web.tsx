import type { PickerProps } from './Picker';

/** The browser's own date or time input, whose values are already plain strings. */
export function Picker({ mode, label, value, onChange, onFocusChange, min, max }: PickerProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      min={min}
      max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
      onChange={(event) => onChange(event.target.value || null)}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      className={`min-h-[50px] w-0 flex-1 bg-transparent px-3 text-left font-regular text-[16px] ${value ? 'text-ink' : 'text-muted'}`}
    />
  );
}
