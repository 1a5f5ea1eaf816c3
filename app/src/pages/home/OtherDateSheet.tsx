import { addDays, type Day } from '@shiftreel/core';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { Sheet, SheetBody } from '../../components/Sheet';
import { dateFault } from '../../utils/days/dateFault';
import { DayPicker } from '../shared/DayPicker';

interface OtherDateSheetProps {
  today: Day;
  onChoose: (date: Day) => void;
  onClose: () => void;
}

export function OtherDateSheet({ today, onChoose, onClose }: OtherDateSheetProps): ReactNode {
  const [date, setDate] = useState(addDays(today, -1));
  const open = (): void => {
    onClose();
    onChoose(date);
  };
  return (
    <Sheet title="Other date" onClose={onClose}>
      <SheetBody>
        <DayPicker value={date} onChange={setDate} />
        <Button label="Open day" disabled={dateFault(date, today) !== null} onPress={open} />
      </SheetBody>
    </Sheet>
  );
}
