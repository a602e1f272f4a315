import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colorTokens } from '@/design/tokens';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={24} fill={colorTokens.primary} />
      <Path
        d="M48 21c14 0 22.5 9.5 23.5 25 1 17-8.5 30-23.5 30S23.5 63 24.5 46c1-15.5 9.5-25 23.5-25z"
        fill={colorTokens.surface}
      />
      <Path
        d="M35 21.5c-9.5-3-18 3-22 15-3 10.5-2 21 5.5 22 6.5 1 8.5-7 9.5-15.5 1-7 4-14 7-21.5zM61 21.5c9.5-3 18 3 22 15 3 10.5 2 21-5.5 22-6.5 1-8.5-7-9.5-15.5-1-7-4-14-7-21.5z"
        fill={colorTokens.progressOnDark}
        stroke={colorTokens.primary}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle cx={38.5} cy={44} r={3.2} fill={colorTokens.primary} />
      <Circle cx={57.5} cy={44} r={3.2} fill={colorTokens.primary} />
      <Path
        d="M48 55.5c2-5 10.5-4 10.5 2 0 5-6.5 9-10.5 11.5-4-2.5-10.5-6.5-10.5-11.5 0-6 8.5-7 10.5-2z"
        fill="#FF7F6B"
      />
    </Svg>
  );
}
