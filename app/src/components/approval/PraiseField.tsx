import { type Attempt, quoted } from '@chores/core';
import { View } from 'react-native';
import { Banner } from '@/components/common';
import { type SchemaForm, useFormValues } from '@/components/form';
import { QuickPhrases } from './QuickPhrases';

const PRAISE = ['Well done!', 'Thank you!', 'So proud of you!', 'Great effort!'];

interface PraiseFieldProps {
  form: SchemaForm<{ note: string }>;
  attempt: Attempt;
  childName: string;
}

/** A few words to go with an approval. They stay in sight if somebody else decides first. */
export function PraiseField({ form, attempt, childName }: PraiseFieldProps) {
  const { note } = useFormValues(form);
  if (attempt.outcome !== 'waiting') {
    const unsent = note.trim() !== '' && note.trim() !== attempt.comment;
    return unsent && <Banner tone="neutral" title="Your praise was not sent" text={quoted(note)} />;
  }
  return (
    <form.AppField name="note">
      {(field) => (
        <View className="gap-3">
          <field.TextField
            label="Praise (optional)"
            icon="heart"
            placeholder={`A few words for ${childName}`}
          />
          <QuickPhrases
            scroll
            label="Quick praise"
            phrases={PRAISE}
            text={note}
            onChange={field.handleChange}
          />
        </View>
      )}
    </form.AppField>
  );
}
