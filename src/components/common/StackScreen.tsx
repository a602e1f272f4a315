import type { ReactElement, ReactNode } from 'react';
import { Column } from './Column';
import { FooterBar } from './FooterBar';
import { ScrollBody } from './ScrollBody';
import { TopBar } from './TopBar';

interface StackScreenProps {
  title: string;
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen above the tabs. */
export function StackScreen({ title, action, footer, children }: StackScreenProps): ReactElement {
  return (
    <Column fill>
      <TopBar title={title} action={action} />
      <ScrollBody>{children}</ScrollBody>
      {footer && <FooterBar>{footer}</FooterBar>}
    </Column>
  );
}
