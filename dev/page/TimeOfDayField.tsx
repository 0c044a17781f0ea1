import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';
import type { ReactNode } from 'react';

import type { Clock } from '@src/core/ports/clock';
import { splitTime } from '@src/core/time/timeOfDay';

import { conditions, setConditions } from '../conditions';
import { Field } from './fields';

/** Sets the devices' wall clock, which then runs on. */
export const TimeOfDayField = ({ clock }: { clock: Clock }): ReactNode => {
  const jumpTo = (time: string): void => {
    if (!time) return;
    const now = clock.now();
    const { hour, minute } = splitTime(time);
    const jumpMs = set(now, { hours: hour, minutes: minute, seconds: 0 }).getTime() - now.getTime();
    setConditions({ clockOffsetMs: conditions().clockOffsetMs + jumpMs });
  };
  return (
    <Field label="Time of day">
      {(id) => (
        <input
          id={id}
          type="time"
          defaultValue={lightFormat(clock.now(), 'HH:mm')}
          onChange={({ target }) => jumpTo(target.value)}
        />
      )}
    </Field>
  );
};
