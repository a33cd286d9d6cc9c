import { createContext, use, useCallback, useState } from 'react';
import { Dialog } from '../components/kit/Dialog';

const DialogContext = createContext(null);

/** Gives `confirm(props of a Dialog)`, which resolves to the user's answer. */
export const useConfirm = () => use(DialogContext);

export function DialogProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const confirm = useCallback(
    (props) => new Promise((resolve) => setQuestion({ props, resolve })),
    [],
  );

  function answer(agreed) {
    setQuestion(null);
    question.resolve(agreed);
  }

  return (
    <DialogContext value={confirm}>
      {children}
      {question && <Dialog {...question.props} onAnswer={answer} />}
    </DialogContext>
  );
}
