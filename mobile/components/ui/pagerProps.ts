import type { ReactElement } from 'react';

export interface PagerProps {
  page: number;
  onPageChange: (page: number) => void;
  height: number;
  /** One keyed element for each page. */
  children: ReactElement[];
}
