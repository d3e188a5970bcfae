import { StyleSheet } from 'react-native';
import { InlineIcon } from './InlineIcon';
import { Column, Row } from './Stack';
import { Txt } from './Txt';

interface FigureProps {
  name: string;
  value: string | number;
  starred?: boolean;
  /** For four in a row. */
  small?: boolean;
}

/** A number above its name. Several share a wrapping row. */
export function Figure({ name, value, starred, small }: FigureProps) {
  return (
    <Column accessible role="group" aria-label={`${name}: ${value}`} gap={0} style={styles.figure}>
      <Row gap={4}>
        {starred && <InlineIcon name="star" size={17} color="star" />}
        <Txt variant="figure" style={small && styles.small}>
          {value}
        </Txt>
      </Row>
      <Txt variant="label">{name}</Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, alignItems: 'center' },
  small: { fontSize: 20 },
});
