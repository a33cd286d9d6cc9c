import { usePathname } from 'expo-router';
import { createContext, use, useCallback, useEffect, useEffectEvent, useState } from 'react';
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
    question?.resolve(agreed);
  }

  // A question belongs to its screen, which a browser's back button or a notification can replace.
  const pathname = usePathname();
  const withdraw = useEffectEvent(() => answer(false));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- effect events are not dependencies
  useEffect(() => withdraw(), [pathname]);

  return (
    <DialogContext value={confirm}>
      {children}
      {question && <Dialog {...question.props} onAnswer={answer} />}
    </DialogContext>
  );
}
