import { Chip, ChipRow } from '@/components/common';

interface QuickPhrasesProps {
  label: string;
  phrases: readonly string[];
  /** The text of the field that the phrases fill. */
  text: string;
  onChange: (text: string) => void;
  scroll?: boolean;
}

/** Ready-made words for a text field. One replaces another, but is added to anything typed. */
export function QuickPhrases({ label, phrases, text, onChange, scroll }: QuickPhrasesProps) {
  const typed = phrases.includes(text) ? '' : text.trim();
  return (
    <ChipRow label={label} role="group" scroll={scroll}>
      {phrases.map((phrase) => (
        <Chip
          key={phrase}
          role="button"
          label={phrase}
          selected={text === phrase}
          onPress={() => onChange(typed ? `${typed} ${phrase}` : phrase)}
        />
      ))}
    </ChipRow>
  );
}
