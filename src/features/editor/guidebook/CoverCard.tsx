import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TappableCard } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Txt, useIsCramped } from '@/components/ui/Txt';

interface CoverCardProps {
  /** What a screen reader says for the Edit pill. */
  action: string;
  picture: ReactNode;
  name: string;
  detail: string;
  onPress(): void;
}

/** Heads a crag's or a wall's page, and opens its form. */
export function CoverCard({ action, picture, name, detail, onPress }: CoverCardProps) {
  const cramped = useIsCramped();
  return (
    <TappableCard aria-label={`${name}, ${detail}. ${action}`} style={styles.card} onPress={() => onPress()}>
      {picture}
      <Row wrap={cramped} style={styles.caption}>
        <Column fill={!cramped} gap={0} style={cramped && styles.ownLine}>
          <Txt variant="section" numberOfLines={3}>
            {name}
          </Txt>
          <Txt variant="small">{detail}</Txt>
        </Column>
        <Pill tone="accent" icon="pencil" label="Edit" />
      </Row>
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  ownLine: { width: '100%' },
  caption: { paddingHorizontal: 14, paddingVertical: 12 },
});
