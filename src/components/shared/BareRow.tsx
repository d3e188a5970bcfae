import { TARGET, themedStyles } from '@/lib/theme';
import { Tappable, type TappableProps } from '../ui/Tappable';
import { useIsCramped } from '../ui/Txt';

/** A row without a card of its own. When large text stacks it, a line parts it from the one above. */
export function BareRow({ first, ...props }: Omit<TappableProps, 'style'> & { first?: boolean }) {
  const styles = useStyles();
  return <Tappable style={[styles.row, useIsCramped() && !first && styles.parted]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: TARGET, justifyContent: 'center' },
  parted: { marginTop: 4, paddingTop: 14, borderTopWidth: 1, borderColor: colors.line },
}));
