import { create } from 'zustand';

export interface DialogChoice<Value extends string = string> {
  value: Value;
  label: string;
  variant?: 'primary' | 'outline' | 'danger';
}

export interface Question<Value extends string = string> {
  title: string;
  message?: string;
  choices: DialogChoice<Value>[];
  dismissLabel?: string;
}

interface OpenDialog extends Question {
  answer: (value: string | null) => void;
}

export const useOpenDialog = create<OpenDialog | null>(() => null);

/** Shows the app's one dialog, from anywhere. Resolves to null if the runner dismisses it. */
export function choose<const Value extends string>(
  question: Question<Value>,
): Promise<Value | null> {
  useOpenDialog.getState()?.answer(null);
  return new Promise((resolve) => {
    const answer = (value: string | null): void => {
      useOpenDialog.setState(null, true);
      resolve(value as Value | null);
    };
    useOpenDialog.setState({ ...question, answer }, true);
  });
}

/** A dialog with a single way to go ahead, which is shown as destructive unless said otherwise. */
export async function askFirst({
  label,
  variant = 'danger',
  ...question
}: Omit<Question, 'choices'> & Omit<DialogChoice, 'value'>): Promise<boolean> {
  return (await choose({ ...question, choices: [{ value: 'yes', label, variant }] })) !== null;
}
