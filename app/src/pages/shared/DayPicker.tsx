import type { Day } from '@shiftreel/core';
import type { ReactNode } from 'react';

import { Field } from '../../components/Field';
import { dayCaption, dayName } from '../../utils/days/dayNames';
import { useToday } from '../../utils/days/useToday';
import { useServices } from '../../utils/services/ServicesContext';

export function DayPicker({ value, onChange }: { value: Day; onChange: (date: Day) => void }): ReactNode {
  const { DateField } = useServices().device;
  const today = useToday();
  return (
    <Field label="Date" hint={`${dayName(value, today)} · ${dayCaption(value, today)}`}>
      <DateField label="Date" value={value} latest={today} onChange={onChange} />
    </Field>
  );
}
