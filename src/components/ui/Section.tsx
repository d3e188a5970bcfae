import type { ReactNode } from 'react';
import { Column, Row } from './Stack';
import { Txt } from './Txt';

export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Column>
      <Row wrap justify="space-between">
        <Txt role="heading" aria-level={2} variant="section" style={{ flexShrink: 1 }}>
          {title}
        </Txt>
        {aside}
      </Row>
      {children}
    </Column>
  );
}
