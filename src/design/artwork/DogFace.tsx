import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { Coat } from './coats';

interface DogFaceProps {
  coat: Coat;
}

export function DogFace({ coat }: DogFaceProps): ReactElement {
  return (
    <>
      <Path
        d="M48 20c15 0 24 10 25 26 1 18-9 31-25 31S22 64 23 46c1-16 10-26 25-26z"
        fill={coat.base}
      />
      <Path
        d="M48 24c2.5 0 3.5 9 5 18 1 6 10 9 10 19 0 10-7 16-15 16s-15-6-15-16c0-10 9-13 10-19 1.5-9 2.5-18 5-18z"
        fill="#FFF8EE"
      />
      <Path
        d="M35 22c-9-3-17 3-21 15-3 10-2 20 5 21 6 1 8-7 9-15 1-7 4-14 7-21zM61 22c9-3 17 3 21 15 3 10 2 20-5 21-6 1-8-7-9-15-1-7-4-14-7-21z"
        fill={coat.markings}
      />
      <Circle cx={37} cy={45} r={3.2} fill="#33211A" />
      <Circle cx={59} cy={45} r={3.2} fill="#33211A" />
      <Path d="M44 66l4-2.5 4 2.5v3a4 4 0 0 1-8 0z" fill="#FF8672" />
      <Path d="M48 53c4 0 6.5 1 6.5 3.3S51 61 48 61s-6.5-2.4-6.5-4.7S44 53 48 53z" fill="#33211A" />
      <Path
        d="M48 60v2c0 4-6 5.5-8.5 2M48 62c0 4 6 5.5 8.5 2"
        fill="none"
        stroke="#33211A"
        strokeWidth={2}
        strokeLinecap="round"
      />
    </>
  );
}
