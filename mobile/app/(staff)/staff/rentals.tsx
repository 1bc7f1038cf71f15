import { rentalQueues } from '@halbeej/core/rentals/api';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueueScreen } from '@/components/rentalDesk/QueueScreen';

export default function RentalQueueRoute(): ReactNode {
  const params = useLocalSearchParams<{ queue?: string }>();
  return (
    <QueueScreen
      queue={rentalQueues.find((queue) => queue === params.queue) ?? 'requested'}
      onChoose={(queue) => router.setParams({ queue })}
    />
  );
}
