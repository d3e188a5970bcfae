import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Graded } from '@/store/standing';
import { Column, Row } from '../ui/Stack';
import { useIsCramped } from '../ui/Txt';
import { GradeBadge } from './GradeBadge';

interface BesideGradeProps {
  graded: Graded;
  /** A figure or a pill at the far end. */
  end?: ReactNode;
  children: ReactNode;
}

/** Words about a route beside its grade, or under it when large text needs the whole width. */
export function BesideGrade({ graded, end, children }: BesideGradeProps) {
  const cramped = useIsCramped();
  return (
    <Row wrap={cramped} gap={12} justify="space-between" style={styles.line}>
      <GradeBadge graded={graded} />
      {cramped && end}
      <Column fill={!cramped} gap={0} style={cramped && styles.under}>
        {children}
      </Column>
      {!cramped && end}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 6 }, under: { width: '100%' } });
