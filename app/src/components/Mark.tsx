import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** The drawing of assets/mark.svg on its tile, in the theme's colours. */
export function Mark({ size }: { size: number }): ReactNode {
  const { primary, onPrimary } = useTheme().colours;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 126 126">
      <Rect width={126} height={126} rx={38} fill={primary} />
      <G
        transform="translate(15 15)"
        fill={onPrimary}
        stroke={onPrimary}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M71 17H39a15.5 15.5 0 0 0 0 31h18a15.5 15.5 0 0 1 0 31H25" fill="none" strokeWidth={9} />
        <Circle cx={39} cy={32.5} r={5.5} stroke="none" />
        <Path d="M53.5 59v9l8-4.5z" strokeWidth={3.5} />
      </G>
    </Svg>
  );
}
