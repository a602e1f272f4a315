import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import type { Coat } from './coats';

interface CatFaceProps {
  coat: Coat;
}

export function CatFace({ coat }: CatFaceProps): ReactElement {
  return (
    <>
      <Path
        d="M21 46c-2-9-2-19 1-25 1-2 3-2.5 5-1.5 5 2 10 6 13 10 5-1 11-1 16 0 3-4 8-8 13-10 2-1 4-.5 5 1.5 3 6 3 16 1 25 1.5 3 2 6 2 9 0 14-13 22-29 22s-29-8-29-22c0-3 .5-6 2-9z"
        fill={coat.base}
      />
      <Path
        d="M26 26c4 1.5 7 4 9 7-3.5 1.5-6.5 3.5-9 6.5-1-4.5-1-9.5 0-13.5zM70 26c-4 1.5-7 4-9 7 3.5 1.5 6.5 3.5 9 6.5 1-4.5 1-9.5 0-13.5z"
        fill="#FFC9CF"
      />
      <Path
        d="M48 31v8M42 32l1 5M54 32l-1 5"
        stroke={coat.markings}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
      <Path d="M48 51c4 5 14 8 14 16 0 6-6 10-14 10s-14-4-14-10c0-8 10-11 14-16z" fill="#FBF9FF" />
      <Ellipse cx={35.5} cy={51} rx={3.1} ry={3.8} fill="#261E45" />
      <Ellipse cx={60.5} cy={51} rx={3.1} ry={3.8} fill="#261E45" />
      <Path
        d="M45.5 59h5L48 62z"
        fill="#F27D8E"
        stroke="#F27D8E"
        strokeWidth={2.4}
        strokeLinejoin="round"
      />
      <Path
        d="M48 63.5c0 4-5 5-7 2M48 63.5c0 4 5 5 7 2"
        fill="none"
        stroke="#261E45"
        strokeWidth={1.9}
        strokeLinecap="round"
      />
      <Path
        d="M27 59l-13-1.5M28 64l-12 3.5M69 59l13-1.5M68 64l12 3.5"
        stroke="#4D3F8C"
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </>
  );
}
