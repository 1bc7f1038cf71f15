import { useProblemText } from '@/hooks/useProblemText';
import { useToast } from './Toast';

/** For a one-tap action, which has no form to show its error: a toast says how it went. */
export function useAttempt(): <Reply>(
  call: Promise<Reply>,
  sayDone: (reply: Reply) => string,
) => Promise<void> {
  const toast = useToast();
  const problemText = useProblemText();
  return async (call, sayDone) => toast(await call.then(sayDone, problemText));
}
