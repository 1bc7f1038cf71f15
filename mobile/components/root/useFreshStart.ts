import { StackActions } from '@react-navigation/native';
import { useNavigationContainerRef } from 'expo-router';
import { useEffect, useState } from 'react';
import { useToast } from '@/components/ui/Toast';
import { useLocale } from '@/hooks/useLocale';
import { listen } from '@/store/listeners';
import { sessionExpired, signedOut } from '@/store/session';

/**
 * Returns to the tabs at each sign-out, and gives a new key for the screens: their forms and query
 * hooks would otherwise still hold the last person's details.
 */
export function useFreshStart(): number {
  const navigation = useNavigationContainerRef();
  const toast = useToast();
  const { t } = useLocale();
  const [signOuts, setSignOuts] = useState(0);

  useEffect(
    () =>
      listen({
        actionCreator: signedOut,
        effect: () => {
          if (navigation.isReady()) navigation.dispatch(StackActions.popTo('(tabs)'));
          setSignOuts((count) => count + 1);
        },
      }),
    [navigation],
  );

  useEffect(
    () => listen({ actionCreator: sessionExpired, effect: () => toast(t('errors.signed_out')) }),
    [toast, t],
  );

  return signOuts;
}
