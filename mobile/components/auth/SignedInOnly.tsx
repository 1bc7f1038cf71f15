import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/hooks/useUser';
import { SignInPrompt } from './SignInPrompt';

interface Props {
  title: string;
  icon: IconName;
  hint: string;
  children: ReactNode;
}

/** Shows a guest a prompt in place of a personal screen, which appears once they have signed in. */
export function SignedInOnly({ title, children, ...prompt }: Props): ReactNode {
  const user = useUser();
  if (user) return children;
  return (
    <Screen title={title}>
      <SignInPrompt {...prompt} />
    </Screen>
  );
}
