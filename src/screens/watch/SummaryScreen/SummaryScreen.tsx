import type { ReactNode } from 'react';

import { WatchPage } from '@src/components/layout/WatchPage';

import { Summary } from '../../practice/summary/Summary';

export const SummaryScreen = (): ReactNode => (
  <Summary>
    {({ title, notice, heart, length, question, done }) => (
      <WatchPage title={title}>
        {notice}
        {heart}
        {length}
        {question}
        {done}
      </WatchPage>
    )}
  </Summary>
);
