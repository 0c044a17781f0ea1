import DateTimePicker, { type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { TimeFieldProps } from '@src/core/ports/device';
import { LanguageScope } from '@src/i18n/LanguageScope';
import { createAndroidTimeField } from '@src/platform/timeField/androidTimeField';
import { createIosTimeField } from '@src/platform/timeField/iosTimeField';

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

const open = (Field: ComponentType<TimeFieldProps>) => {
  const onChange = jest.fn();
  render(
    <LanguageScope locale={{ languageTags: ['en-GB'], uses24HourClock: true }}>
      <Field label="Reminder time" value="21:00" onChange={onChange} />
    </LanguageScope>,
  );
  press('Reminder time, 21:00');
  return onChange;
};

const changeTo = (moment: string) =>
  [{ nativeEvent: { timestamp: Date.parse(moment), utcOffset: 0 } }, new Date(moment)] as const;

const AT_NINE = { mode: 'time', timeZoneName: 'UTC', value: new Date('2000-01-01T21:00Z') };

test('on Android, 02:30 can be picked on the night that the clocks skip it', () => {
  const dialogs: AndroidNativeProps[] = [];
  const onChange = open(createAndroidTimeField({ open: (dialog) => dialogs.push(dialog) }));
  expect(dialogs).toMatchObject([AT_NINE]);
  expect(onChange).not.toHaveBeenCalled();

  dialogs[0]?.onValueChange?.(...changeTo('2027-03-14T02:30Z'));
  expect(onChange.mock.calls).toEqual([['02:30']]);
});

describe('on iOS', () => {
  const Field = createIosTimeField(DateTimePicker);
  const wheels = () => screen.UNSAFE_getByType(DateTimePicker);
  const turnTo = (time: string) =>
    fireEvent(wheels(), 'valueChange', ...changeTo(`2000-01-01T${time}Z`));

  test('only the time that was confirmed is reported', () => {
    const onChange = open(Field);
    turnTo('06:00');
    turnTo('00:30');
    press('Done');
    expect(onChange.mock.calls).toEqual([['00:30']]);
    expect(screen.queryByText('Done')).toBeNull();
  });

  test('Cancel changes nothing, and the wheels reopen at the setting', () => {
    const onChange = open(Field);
    turnTo('06:00');
    press('Cancel');
    press(/^Reminder time/);
    expect(wheels().props).toMatchObject(AT_NINE);
    expect(onChange).not.toHaveBeenCalled();
  });
});
