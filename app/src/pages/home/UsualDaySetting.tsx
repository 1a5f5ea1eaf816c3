import { formatHours } from '@shiftreel/core';
import { type ReactNode, useState } from 'react';

import { Field } from '../../components/Field';
import { Remark } from '../../components/Remark';
import { HoursField } from '../../components/HoursField';
import { usePreferences } from '../../utils/preferences/usePreferences';
import { useHoursInput } from '../../utils/report/useHoursInput';
import { useWorkspace } from '../../utils/services/WorkspaceContext';

export function UsualDaySetting(): ReactNode {
  const { preferences } = useWorkspace();
  const { usualHours } = usePreferences();
  const [hoursBefore] = useState(usualHours);
  const [entered, setEntered] = useState(usualHours);
  const input = useHoursInput(entered, (hours) => {
    setEntered(hours);
    // An empty or faulty field leaves the setting as it was, not at the "2" on the way to "25".
    preferences.change({ usualHours: hours || hoursBefore });
  });
  return (
    <Field label="Usual day" hint={`Suggested hours add up to ${formatHours(usualHours)}`}>
      <HoursField label="Usual day" input={input} />
      {input.error !== null && <Remark kind="error" text={input.error} />}
    </Field>
  );
}
