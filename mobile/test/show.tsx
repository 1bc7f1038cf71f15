import { render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ToastProvider } from '@/components/ui/Toast';
import type { Services } from '@/services';
import { launch } from './phone';

/** Draws one part inside the app's providers. */
export async function show(part: ReactNode, services?: Partial<Services>) {
  const { store, wrapper } = await launch(services);
  render(
    <ToastProvider>
      <View testID="shown">{part}</View>
    </ToastProvider>,
    { wrapper },
  );
  await screen.findByTestId('shown', {}, { timeout: 60_000 });
  return store;
}
