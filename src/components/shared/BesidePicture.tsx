import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../ui/Stack';
import { useIsCramped } from '../ui/Txt';

export interface BesidePictureProps {
  picture: ReactNode;
  /** A figure, a pill or a control at the far end. */
  end?: ReactNode;
  children: ReactNode;
}

/** Words beside a picture, or under it when large text needs the whole width. */
export function BesidePicture({ picture, end, children }: BesidePictureProps) {
  const cramped = useIsCramped();
  return (
    <Row wrap={cramped} gap={12} justify="space-between" style={styles.line}>
      {picture}
      {cramped && end}
      <Column fill={!cramped} gap={0} style={cramped && styles.under}>
        {children}
      </Column>
      {!cramped && end}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 6 }, under: { width: '100%' } });
