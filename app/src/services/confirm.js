import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

/** Asks `{ title, message, action, cancel, destructive }` in a sheet. Gives whether they agreed. */
export const confirm = question =>
  new Promise(resolve => {
    useQuestion.getState().question?.answer(false);
    const answer = agreed => {
      useQuestion.setState({ question: null });
      resolve(agreed);
    };
    useQuestion.setState({ question: { ...question, answer } });
  });
