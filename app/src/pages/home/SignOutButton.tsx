import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { LogOut } from '../../components/icons';
import { useUnsentDays } from '../../utils/days/useUnsentDays';
import { useServices } from '../../utils/services/ServicesContext';
import { counted } from '../shared/wording';

export function SignOutButton(): ReactNode {
  const { auth } = useServices();
  const unsentDays = useUnsentDays().length;
  const [isAsking, setIsAsking] = useState(false);
  const signOut = (): void => void auth.signOut();
  return (
    <>
      <Button
        label="Sign out"
        icon={LogOut}
        tone="tonal"
        onPress={unsentDays > 0 ? () => setIsAsking(true) : signOut}
      />
      {isAsking && (
        <Dialog
          title="Sign out with unsent work?"
          text={`You have unsent work on ${counted(unsentDays, 'day')}. It stays on this device and carries on when you sign in again.`}
          confirm={{ label: 'Sign out anyway', onPress: signOut }}
          closeLabel="Stay signed in"
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
