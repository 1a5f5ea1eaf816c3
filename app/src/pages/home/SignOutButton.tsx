import { type ReactNode, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LogOut, TriangleAlert } from '../../components/icons';
import { Stack } from '../../components/layout';
import { useUnsentDays } from '../../utils/days/useUnsentDays';
import { useServices } from '../../utils/services/ServicesContext';
import { counted } from '../shared/wording';

/** With unsent work, the first tap only warns. */
export function SignOutButton(): ReactNode {
  const { auth } = useServices();
  const unsentDays = useUnsentDays().length;
  const [wasTapped, setWasTapped] = useState(false);
  const isWarning = wasTapped && unsentDays > 0;
  return (
    <Stack $gap={8}>
      {isWarning && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={`You have unsent work on ${counted(unsentDays, 'day')}`}
          text="It stays on this device and carries on when you sign in again"
        />
      )}
      <Button
        label={isWarning ? 'Sign out anyway' : 'Sign out'}
        icon={LogOut}
        tone="tonal"
        onPress={unsentDays > 0 && !wasTapped ? () => setWasTapped(true) : () => void auth.signOut()}
      />
    </Stack>
  );
}
