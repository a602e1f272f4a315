import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

export function PawPrint(): ReactElement {
  return (
    <G fill="#4F92D1">
      <Path d="M48 47c6 0 9 5 12 9s8 7 8 12-4 8-9 8c-4 0-7-2-11-2s-7 2-11 2c-5 0-9-3-9-8s5-8 8-12 6-9 12-9z" />
      <Ellipse cx={24} cy={47} rx={6.5} ry={8.5} transform="rotate(-25 24 47)" />
      <Ellipse cx={38.5} cy={31} rx={7} ry={10} transform="rotate(-9 38.5 31)" />
      <Ellipse cx={57.5} cy={31} rx={7} ry={10} transform="rotate(9 57.5 31)" />
      <Ellipse cx={72} cy={47} rx={6.5} ry={8.5} transform="rotate(25 72 47)" />
    </G>
  );
}
