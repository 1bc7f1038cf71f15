import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { layout } from '@/constants/theme';

export const ColumnContext = createContext<number>(layout.column);

/** The width of the screen's column, gutters included. In a wide window it is less than the window. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, use(ColumnContext));
}
