import type { ReactNode } from 'react';

import type { HoursInput } from '../utils/report/useHoursInput';
import { IconButton } from './IconButton';
import { Minus, Plus } from './icons';
import { TextField } from './TextField';

export function HoursField({ label, input }: { label: string; input: HoursInput }): ReactNode {
  return (
    <TextField
      kind="number"
      label={label}
      placeholder="Hours"
      value={input.text}
      invalid={input.error !== null}
      onChangeText={input.type}
      onLeave={input.leave}
      // A number pad lacks the keys for 1:30 and 90m.
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      autoComplete="off"
      selectTextOnFocus
      before={<IconButton label="15 minutes less" icon={Minus} onPress={input.less} />}
      after={<IconButton label="15 minutes more" icon={Plus} onPress={input.more} />}
    />
  );
}
