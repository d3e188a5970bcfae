import { type ComponentProps, createContext, use } from 'react';
import { RADIUS, SHADOW, SPACE, themedStyles } from '@/lib/theme';
import { Column } from './Stack';
import { Tappable, type TappableProps } from './Tappable';

/** True inside a card or a sheet. */
export const OnCard = createContext(false);

/** The fill that makes a control stand out from what it lies on. */
export const useControlFill = () => (use(OnCard) ? 'inset' : 'card');

export function Card({ style, ...props }: ComponentProps<typeof Column>) {
  return (
    <OnCard value>
      <Column style={[useStyles().card, style]} {...props} />
    </OnCard>
  );
}

export function TappableCard({ style, ...props }: TappableProps) {
  return (
    <OnCard value>
      <Tappable style={[useStyles().card, style]} {...props} />
    </OnCard>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    padding: SPACE.cardPad,
    boxShadow: SHADOW.card,
  },
}));
