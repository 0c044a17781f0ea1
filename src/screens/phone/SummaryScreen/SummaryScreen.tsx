import type { ReactNode } from 'react';

import { Card } from '@src/components/layout/Card';
import { PhonePage } from '@src/components/layout/PhonePage';

import { Summary } from '../../practice/summary/Summary';

export const SummaryScreen = (): ReactNode => (
  <Summary>
    {({ title, notice, heart, length, question, done }) => (
      <PhonePage title={title} footer={done}>
        {notice}
        <Card>{heart}</Card>
        <Card>{length}</Card>
        {question && <Card>{question}</Card>}
      </PhonePage>
    )}
  </Summary>
);
