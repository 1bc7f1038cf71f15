import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BoardScreen } from '@/components/board/BoardScreen';

export default function BoardRoute(): ReactNode {
  const { status } = useLocalSearchParams<{ status?: string }>();
  return <BoardScreen status={status} />;
}
