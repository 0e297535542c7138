import { createSignal } from './signal';

interface Question {
  title: string;
  message?: string;
  /** The verb on the button that agrees, such as "Delete". */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

export const currentQuestion = createSignal<(Question & { answer: (agreed: boolean) => void }) | null>(null);

/** Asks in a sheet, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  currentQuestion.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      currentQuestion.set(null);
      resolve(agreed);
    };
    currentQuestion.set({ ...question, answer });
  });
}

export const confirmDelete = (title: string, message?: string): Promise<boolean> =>
  confirm({ title, message, action: 'Delete', destructive: true });
