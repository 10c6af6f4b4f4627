import { TextField } from '@/components/form';

export function YourNameField() {
  return (
    <TextField
      label="Your name"
      icon="person-outline"
      hint="What the family calls you, such as Mum or Sam."
      autoCapitalize="words"
      submits
    />
  );
}
