import Slider from '@react-native-community/slider';
import { formatSize, parsePercent, PLATFORM_LIMIT_BYTES } from '@shiftreel/core';
import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';

import { Flexible } from '../../components/Flexible';
import { Spread } from '../../components/layout';
import { Figure, Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { SizeForm } from '../../utils/videos/SizeForm';

interface SizeInputProps {
  form: SizeForm;
  invalid: boolean;
  onChange: (change: Partial<SizeForm>) => void;
}

const FIELDS = {
  Megabytes: { name: 'megabytes', label: 'Size in megabytes', unit: 'MB' },
  Percent: { name: 'percent', label: 'Percent of the original', unit: '%' },
} as const;

export function SizeInput({ form, invalid, onChange }: SizeInputProps): ReactNode {
  if (form.mode === 'PlatformLimit') {
    return (
      <Line>
        <Text>Largest size allowed</Text>
        <Limit $type="heading">{formatSize(PLATFORM_LIMIT_BYTES)}</Limit>
      </Line>
    );
  }
  const { name, label, unit } = FIELDS[form.mode];
  const type = (text: string): void => onChange({ [name]: text });
  return (
    <Line $gap={12}>
      <Flexible width={160} grow={4}>
        {form.mode === 'Percent' ? (
          <PercentSlider text={form.percent} onChange={type} />
        ) : (
          <Text aria-hidden>{label}</Text>
        )}
      </Flexible>
      <Flexible width={104}>
        <TextField
          label={label}
          value={form[name]}
          invalid={invalid}
          onChangeText={type}
          inputMode="decimal"
          autoComplete="off"
          selectTextOnFocus
          after={<Figure $ink="onSurfaceVariant">{unit}</Figure>}
        />
      </Flexible>
    </Line>
  );
}

function PercentSlider({ text, onChange }: { text: string; onChange: (text: string) => void }): ReactNode {
  const { colours } = useTheme();
  const percent = parsePercent(text);
  const value = percent.ok ? Math.round(percent.value) : 1;
  return (
    <Slider
      accessibilityLabel="Share of the original size"
      aria-valuemin={1}
      aria-valuemax={100}
      aria-valuenow={value}
      minimumValue={1}
      maximumValue={100}
      step={1}
      value={value}
      // In a browser it also reports the value that it is given, which would overwrite what is being typed.
      onValueChange={(moved) => moved !== value && onChange(String(moved))}
      thumbTintColor={colours.primary}
      minimumTrackTintColor={colours.primary}
      maximumTrackTintColor={colours.primaryTrack}
      style={{ height: 48 }}
    />
  );
}

const Line = styled(Spread)`
  align-content: center;
  min-height: 52px;
  padding-left: 4px;
`;

const Limit = styled(Figure)`
  padding-right: 4px;
`;
