import type { Day } from '@shiftreel/core';
import type { ReactNode } from 'react';

import { Field } from '../../components/Field';
import { Remark } from '../../components/Remark';
import { dateFault } from '../../utils/days/dateFault';
import { dayCaption, dayName } from '../../utils/days/dayNames';
import { useToday } from '../../utils/days/useToday';
import { useServices } from '../../utils/services/ServicesContext';

export function DayPicker({ value, onChange }: { value: Day; onChange: (date: Day) => void }): ReactNode {
  const { DateField } = useServices().device;
  const today = useToday();
  const fault = dateFault(value, today);
  return (
    <Field label="Date" hint={fault ? undefined : `${dayName(value, today)} · ${dayCaption(value, today)}`}>
      <DateField label="Date" value={value} latest={today} invalid={fault !== null} onChange={onChange} />
      {fault !== null && <Remark kind="error" text={fault} />}
    </Field>
  );
}
