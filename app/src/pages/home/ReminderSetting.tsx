import moment from 'moment';
import { type ReactNode, useState } from 'react';
import styled from 'styled-components/native';

import { Banner } from '../../components/Banner';
import { fieldOutline, type Outlined } from '../../components/fieldOutline';
import { IconButton } from '../../components/IconButton';
import { Bell, Minus, Plus } from '../../components/icons';
import { Stack } from '../../components/layout';
import { SwitchRow } from '../../components/SwitchRow';
import { Figure } from '../../components/Text';
import type { Reminders } from '../../utils/device/Reminders';
import { usePreferences } from '../../utils/preferences/usePreferences';
import { useWorkspace } from '../../utils/services/WorkspaceContext';
import { OPEN_SETTINGS } from '../shared/openSettings';

const FIRST_MINUTE = 18 * 60;
const STEP_MINUTES = 30;
const DAY_MINUTES = 24 * 60;

export function ReminderSetting({ reminders }: { reminders: Reminders }): ReactNode {
  const { preferences } = useWorkspace();
  const { reminderMinute } = usePreferences();
  const [isDenied, setIsDenied] = useState(false);
  const remindAt = (minute: number | null): void => preferences.change({ reminderMinute: minute });

  const turnOn = async (): Promise<void> => {
    const isAllowed = await reminders.allow();
    setIsDenied(!isAllowed);
    if (isAllowed) remindAt(FIRST_MINUTE);
  };

  return (
    <Stack>
      <SwitchRow
        label="Working-day reminder"
        hint="Stays silent once the day is sent"
        value={reminderMinute !== null}
        onChange={(on) => (on ? void turnOn() : remindAt(null))}
      />
      {reminderMinute !== null && <TimeStepper minute={reminderMinute} onChange={remindAt} />}
      {isDenied && (
        <Banner
          tone="warning"
          icon={Bell}
          text="Allow notifications to get a reminder"
          action={OPEN_SETTINGS}
        />
      )}
    </Stack>
  );
}

function TimeStepper({
  minute,
  onChange,
}: {
  minute: number;
  onChange: (minute: number) => void;
}): ReactNode {
  const shift = (by: number): void => onChange((minute + by + DAY_MINUTES) % DAY_MINUTES);
  return (
    <Frame>
      <IconButton label="Remind earlier" icon={Minus} onPress={() => shift(-STEP_MINUTES)} />
      <Figure aria-live="polite" $type="heading">
        {moment.utc(0).add(minute, 'minutes').format('HH:mm')}
      </Figure>
      <IconButton label="Remind later" icon={Plus} onPress={() => shift(STEP_MINUTES)} />
    </Frame>
  );
}

const Frame = styled.View<Outlined>`
  ${fieldOutline}
  justify-content: space-between;
`;
