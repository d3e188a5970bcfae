import { type ComponentProps, type ReactElement, type ReactNode, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { OfflineLine, PendingBadge } from '@/components/shared/SyncStatus';
import { useOrigin } from '@/components/shared/useOrigin';
import { Button } from '@/components/ui/Button';
import { RoomForDrawing } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { CragMatch } from '@/domain/finding';
import { countOf, joinFacts } from '@/lib/format';
import { RADIUS, SHADOW, SPACE, TARGET, themedStyles } from '@/lib/theme';
import { useSettled } from '@/lib/useSettled';
import { ResultList } from '../components/ResultList';
import { SearchBox } from '../components/SearchControls';
import { countSoFar, matchCount } from '../matchCount';
import { useFilters } from '../useFilters';
import type { Finder } from '../useFinder';
import { RestingSheet } from './RestingSheet';
import type { Selection } from './useSelection';

/** Of the sheet, with an empty list's words and buttons below the drawing. */
const HEIGHT_FOR_DRAWING = 450;

function useHeadline(finder: Finder, chosen: CragMatch[]) {
  const { matches, search } = finder;
  const { place } = useOrigin();
  const { view } = search.filters;
  if (chosen.length === 1) return joinFacts(matchCount(chosen, view), chosen[0]?.crag.name);
  if (chosen.length > 1)
    return joinFacts(view === 'routes' && matchCount(chosen, view), countOf(chosen.length, 'crag'));
  const count = countSoFar(matches, finder);
  return matches.some(({ far }) => far) ? count : `${count} near ${place?.name ?? 'you'}`;
}

/** A card with a badge on its corner that points it out on the map. */
function Locatable({
  name,
  isLit,
  onPress,
  children,
}: {
  name: string;
  isLit: boolean;
  onPress(): void;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View>
      {children}
      <Tappable aria-label={`Show ${name} on the map`} style={styles.corner} onPress={onPress}>
        <View style={[styles.badge, isLit && styles.litBadge]}>
          <Icon name="location" size={14} color={isLit ? 'onInk' : 'accent'} />
        </View>
      </Tappable>
    </View>
  );
}

const PINS_FIRST_MS = 100;

/** Cards take longer to draw than pins, so they follow a moment behind, and sit out the drag of a filter. */
function Trailing({ children }: { children: ReactElement }) {
  const [filters] = useFilters();
  const settled = useSettled(
    useMemo(() => ({ filters, children }), [filters, children]),
    PINS_FIRST_MS,
  );
  return useDeferredValue(filters === settled.filters ? children : settled.children, null);
}

interface MatchSheetProps extends Omit<ComponentProps<typeof RestingSheet>, 'grip' | 'children'> {
  finder: Finder;
  selection: Selection;
  onChooseCard(match: CragMatch): void;
  onZoomIn(): void;
}

/** The cards of the chosen pin, or of every pin. */
export function MatchSheet({
  finder,
  selection: { chosen, litCragId, back },
  onChooseCard,
  onZoomIn,
  ...sheet
}: MatchSheetProps) {
  const styles = useStyles();
  const { rest, onRest, heights } = sheet;
  const headline = useHeadline(finder, chosen);
  const belowScreen = heights.high - heights[rest];

  const locatable = (card: ReactNode, match: CragMatch) => (
    <Locatable name={match.crag.name} isLit={match.crag.id === litCragId} onPress={() => onChooseCard(match)}>
      {card}
    </Locatable>
  );

  const grip = (
    <Column gap={6}>
      <Row>
        <Column fill>
          <SearchBox finder={finder} onFocus={() => rest === 'low' && onRest('half')} />
        </Column>
        <PendingBadge />
      </Row>
      <Row gap={0} style={styles.heading}>
        {back && (
          <RoundButton variant="plain" icon="chevron-back" label="Back" style={styles.back} onPress={back} />
        )}
        <Txt role="heading" aria-live="polite" variant="label" numberOfLines={2} style={styles.fill}>
          {headline}
        </Txt>
        {chosen.length > 1 && <Button variant="link" label="Zoom in" onPress={onZoomIn} />}
        <RoundButton
          variant="plain"
          color="muted"
          icon={rest === 'high' ? 'chevron-down' : 'chevron-up'}
          label={rest === 'high' ? 'Lower the list' : 'Raise the list'}
          onPress={() => onRest(rest === 'high' ? 'half' : 'high')}
        />
      </Row>
    </Column>
  );

  const cards = (
    <ResultList
      // Another pin's list starts from its top.
      key={`${chosen[0]?.crag.id} ${chosen.length}`}
      finder={finder}
      matches={chosen.length > 0 ? chosen : finder.matches}
      ListHeaderComponent={OfflineLine}
      contentContainerStyle={{
        paddingHorizontal: SPACE.gutter,
        paddingBottom: belowScreen + SPACE.cardGap,
      }}
      wrapCard={chosen.length === 1 ? undefined : locatable}
    />
  );

  return (
    <RestingSheet {...sheet} grip={grip}>
      <RoomForDrawing value={heights[rest] >= HEIGHT_FOR_DRAWING}>
        <Trailing>{cards}</Trailing>
      </RoomForDrawing>
    </RestingSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  heading: { marginRight: -12 },
  back: { marginLeft: -16 },
  corner: { position: 'absolute', left: -14, width: TARGET, height: TARGET, paddingLeft: 6 },
  badge: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    boxShadow: SHADOW.floating,
  },
  litBadge: { backgroundColor: colors.ink },
}));
