import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDay, localDay } from '@shiftreel/core';
import moment from 'moment';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { colour } from '../../theme/colour';
import { TYPE } from '../../theme/typography';
import type { DateFieldProps } from '../Device';

/** iOS has a calendar to embed. Android has only a dialog, which a field opens. */
export function PhoneDateField({ label, value, latest, onChange }: DateFieldProps): ReactElement {
  const { scheme, colours } = useTheme();
  const calendar = {
    value: moment(value).toDate(),
    maximumDate: moment(latest).endOf('day').toDate(),
    onValueChange: (_event: unknown, date: Date) => onChange(localDay(date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <Centred>
        <DateTimePicker
          {...calendar}
          accessibilityLabel={label}
          display="inline"
          accentColor={colours.primary}
          themeVariant={scheme}
        />
      </Centred>
    );
  }
  return (
    <Field
      role="button"
      aria-label={label}
      aria-valuetext={formatDay(value, 'full')}
      android_ripple={{ color: colours.outlineVariant, foreground: true }}
      onPress={() => DateTimePickerAndroid.open(calendar)}
    >
      <Value>{formatDay(value, 'full')}</Value>
    </Field>
  );
}

const Centred = styled.View`
  align-items: center;
`;

const Field = styled.Pressable`
  min-height: 52px;
  justify-content: center;
  padding: 0 14px;
  border: 1px solid ${colour('outline')};
  border-radius: 14px;
  overflow: hidden;
`;

const Value = styled.Text`
  ${TYPE.body}
  color: ${colour('onSurface')};
`;
