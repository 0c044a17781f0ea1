import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';

import type { TimeFieldProps } from '@src/core/ports/device';

import { pickedTime, pickerTime } from './pickerTime';
import { TimeChip } from './TimeChip';

export const createAndroidTimeField = (
  dialog: Pick<typeof DateTimePickerAndroid, 'open'>,
): ComponentType<TimeFieldProps> =>
  function AndroidTimeField({ label, value, onChange }) {
    const open = (): void =>
      dialog.open({ ...pickerTime(value), onValueChange: (_, date) => onChange(pickedTime(date)) });
    return <TimeChip label={label} value={value} onPress={open} />;
  };
