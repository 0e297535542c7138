import { createSignal } from './signal';

interface Question {
  title: string;
  message?: string;
  /** The verb on the button that agrees, such as "Delete". */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

export const currentQuestion = createSignal<(Question & { respond: (agreed: boolean) => void }) | null>(null);

/** Asks in a sheet, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  currentQuestion.get()?.respond(false);
  return new Promise((resolve) => {
    const respond = (agreed: boolean): void => {
      currentQuestion.set(null);
      resolve(agreed);
    };
    currentQuestion.set({ ...question, respond });
  });
}

export const confirmDelete = (title: string, message?: string): Promise<boolean> =>
  confirm({ title, message, action: 'Delete', destructive: true });
