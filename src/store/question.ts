import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  yes: string;
  no?: string;
  destructive?: boolean;
}

export const useQuestion = create<{ open: (Question & { answer(yes: boolean): void }) | null }>(() => ({
  open: null,
}));

/** Shows a dialog, and tells whether the user said yes. */
export const ask = (question: Question) =>
  new Promise<boolean>((resolve) => {
    useQuestion.getState().open?.answer(false);
    function answer(yes: boolean) {
      useQuestion.setState({ open: null });
      resolve(yes);
    }
    useQuestion.setState({ open: { ...question, answer } });
  });

export const askToDiscard = () =>
  ask({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    yes: 'Discard',
    no: 'Keep editing',
    destructive: true,
  });
