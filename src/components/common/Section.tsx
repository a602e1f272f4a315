import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './Column';
import { SectionHeading, type SectionHeadingProps } from './SectionHeading';

interface SectionProps extends SectionHeadingProps {
  children: ReactNode;
}

export function Section({ children, ...headingProps }: SectionProps): ReactElement {
  return (
    <View>
      <SectionHeading {...headingProps} />
      <Column gap="md">{children}</Column>
    </View>
  );
}
