import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BoardScreen } from '@/components/board/BoardScreen';

export default function BoardRoute(): ReactNode {
  const { status, phone } = useLocalSearchParams<{ status?: string; phone?: string }>();
  return <BoardScreen key={phone} status={status} phone={phone} />;
}
