import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { IconName } from '@/constants/types';
import { announced } from './toastStore';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface Choice<T> {
  title: string;
  message?: string;
  options: readonly {
    value: T;
    label: string;
    hint?: string;
    icon?: IconName;
    danger?: boolean;
    selected?: boolean;
  }[];
}

/** `answer` takes the index of the chosen option (0 for a confirmation), or null for none. */
export type Question = (Confirmation | Choice<unknown>) & {
  answer: (index: number | null) => void;
};

interface SheetState {
  question: Question | null;
  /** The open sheets, topmost last. */
  layers: string[];
}

export const useSheetStore = create<SheetState>(() => ({ question: null, layers: [] }));

/** Answers the open question, if there is one, with no. */
export const dismissQuestion = (): void => useSheetStore.getState().question?.answer(null);

function ask(content: Confirmation | Choice<unknown>): Promise<number | null> {
  // A double tap asks twice, and only one of its callers may hear "yes".
  dismissQuestion();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (index: number | null) => {
      useSheetStore.setState({ question: null });
      resolve(index);
    };
    useSheetStore.setState({ question: { ...content, answer } });
  });
}

/** Asks a yes-or-no question in a sheet. Closing the sheet means no. */
export const confirm = async (confirmation: Confirmation): Promise<boolean> =>
  (await ask(confirmation)) !== null;

/** Offers options in a sheet, and gives the chosen one's value, or null. */
export async function choose<const T>(choice: Choice<T>): Promise<T | null> {
  const index = await ask(choice);
  return index === null ? null : (choice.options[index]?.value ?? null);
}

/** The same, after asking. */
export const confirmed = async (
  question: Confirmation,
  change: () => Promise<unknown>,
  message: string,
) => (await confirm(question)) && announced(change, message);
