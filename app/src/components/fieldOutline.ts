import { css } from 'styled-components/native';

export interface Outlined {
  $invalid?: boolean;
  $focused?: boolean;
}

/** The outline that all fields share. It thickens outwards, so nothing inside moves. */
export const fieldOutline = css<Outlined>`
  flex-direction: row;
  align-items: center;
  min-height: 52px;
  border-radius: 14px;
  ${({ theme: { colours }, $invalid, $focused }) => {
    const atRest = $focused ? colours.primary : colours.outline;
    const line = `1px solid ${$invalid ? colours.error : atRest}`;
    return $focused ? `border: ${line}; outline: ${line};` : `border: ${line};`;
  }}
`;
