import type { SymbolLayerStyle } from '@rnmapbox/maps';
import { uniqBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { routesIn } from '@/domain/finding';
import { type Pin, ringShares } from '@/domain/pins';
import { countOf } from '@/lib/format';
import { MAP_PALETTES } from '@/lib/mapTheme';
import type { Theme } from '@/lib/theme';
import { collectionOf, pointFeature } from '@/services/map/geometry';
import type { Overlay, OverlayLayer, Typefaces } from '@/services/map/port';
import { PIN_RADIUS, pinIcon, pinIconName, savedIcon } from './icons';

export interface PinLook {
  theme: Theme;
  typefaces: Typefaces;
  savedCragIds: ReadonlySet<string>;
}

const LONGEST_LABEL = 34;
const LABEL_SIZE = 12;

/** A cluster's label gives whichever of crags and routes its number does not. */
function labelOf({ matches, count, byType }: Pin) {
  const routes = routesIn(byType);
  const noun = byType.boulder === routes ? 'boulder' : 'route';
  if (matches.length > 1) return routes > count ? countOf(routes, noun) : countOf(matches.length, 'crag');
  const letters = [...(matches[0]?.crag.name ?? '')];
  return letters.length > LONGEST_LABEL
    ? `${letters
        .slice(0, LONGEST_LABEL - 1)
        .join('')
        .trimEnd()}…`
    : letters.join('');
}

/** Counts are never shortened to "4k": the pin grows and its figures shrink. */
function sizesOf({ count }: Pin) {
  const digits = String(count).length;
  return { scale: clamp(0.6 + digits * 0.09, 0.7, 1), figureSize: Math.min(14, 58 / digits) };
}

function pinSource(pins: Pin[], isChosen: boolean, { theme, savedCragIds }: PinLook) {
  const ringed = pins.map((pin) => {
    const shares = ringShares(pin.byType);
    return { pin, shares, icon: pinIconName(shares, isChosen) };
  });
  return {
    icons: uniqBy(ringed, ({ icon }) => icon).map(({ shares }) => pinIcon(shares, isChosen, theme)),
    features: collectionOf(
      ringed.map(({ pin, icon }) =>
        pointFeature(pin, {
          key: pin.key,
          count: String(pin.count),
          label: labelOf(pin),
          icon,
          saved: pin.matches.some(({ crag }) => savedCragIds.has(crag.id)),
          ...sizesOf(pin),
        }),
      ),
    ),
  };
}

function pinLayers(id: string, { theme, typefaces }: PinLook): OverlayLayer[] {
  const alwaysDrawn: SymbolLayerStyle = {
    iconSize: ['get', 'scale'],
    iconAllowOverlap: true,
    iconPadding: 0,
  };
  return [
    // Names lie below the discs, which therefore claim their space first. A crowded name gives way.
    {
      id: `${id}-names`,
      type: 'symbol',
      style: {
        textField: ['get', 'label'],
        textFont: typefaces.bold,
        textSize: LABEL_SIZE,
        textVariableAnchor: ['top', 'bottom', 'left', 'right'],
        textRadialOffset: ['/', ['+', ['*', ['get', 'scale'], PIN_RADIUS], 8], LABEL_SIZE],
        textPadding: 0,
        textColor: theme.colors.text,
        textHaloColor: MAP_PALETTES[theme.scheme].halo,
        textHaloWidth: 1.6,
      },
    },
    {
      id: `${id}-discs`,
      type: 'symbol',
      style: {
        ...alwaysDrawn,
        iconImage: ['get', 'icon'],
        textField: ['get', 'count'],
        textFont: typefaces.figures,
        textSize: ['get', 'figureSize'],
        textAllowOverlap: true,
        textColor: id === 'chosen' ? theme.colors.onInk : theme.colors.text,
      },
    },
    {
      id: `${id}-saved`,
      type: 'symbol',
      style: { ...alwaysDrawn, iconImage: ['case', ['get', 'saved'], 'saved', ''] },
    },
  ];
}

export function pinsOverlay(pins: Pin[], look: PinLook): Overlay {
  const { features, icons } = pinSource(pins, false, look);
  return {
    id: 'pins',
    features,
    icons: [savedIcon(look.theme), ...icons],
    layers: pinLayers('pins', look),
    pressable: true,
  };
}

/** Drawn over the pin itself, so that choosing one does not send thousands to the surface again. */
export function chosenPinOverlay(pin: Pin | undefined, look: PinLook): Overlay {
  const [, ...disc] = pinLayers('chosen', look);
  const glow: OverlayLayer = {
    id: 'chosen-glow',
    type: 'circle',
    style: {
      circleRadius: ['+', ['*', ['get', 'scale'], PIN_RADIUS], 7],
      circleColor: look.theme.colors.accent,
      circleOpacity: 0.3,
    },
  };
  return { id: 'chosen', ...pinSource(pin ? [pin] : [], true, look), layers: [glow, ...disc] };
}
