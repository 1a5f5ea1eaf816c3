import type { ReactNode } from 'react';

import { Field } from '../../components/Field';
import { Sheet, SheetBody } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useProfile } from '../../utils/auth/useProfile';
import { usePreferences } from '../../utils/preferences/usePreferences';
import { useServices } from '../../utils/services/ServicesContext';
import { useWorkspace } from '../../utils/services/WorkspaceContext';
import { ModeSelector } from '../shared/ModeSelector';
import { ReminderSetting } from './ReminderSetting';
import { SignOutButton } from './SignOutButton';
import { UsualDaySetting } from './UsualDaySetting';

export function ProfileMenu({ onClose }: { onClose: () => void }): ReactNode {
  const { canHoldForWifi, reminders } = useServices().device;
  const { preferences } = useWorkspace();
  const { displayName, reportEnabled } = useProfile();
  const { defaultMode, wifiOnly } = usePreferences();
  return (
    <Sheet title={displayName} onClose={onClose}>
      <SheetBody>
        <Field label="Default mode">
          <ModeSelector
            label="Default mode"
            value={defaultMode}
            onChange={(mode) => preferences.change({ defaultMode: mode })}
          />
        </Field>
        {reportEnabled && <UsualDaySetting />}
        {canHoldForWifi && (
          <SwitchRow
            label="Upload on Wi-Fi only"
            hint="Videos wait while you're on mobile data"
            value={wifiOnly}
            onChange={(on) => preferences.change({ wifiOnly: on })}
          />
        )}
        {reminders && <ReminderSetting reminders={reminders} />}
        <SignOutButton />
      </SheetBody>
    </Sheet>
  );
}
