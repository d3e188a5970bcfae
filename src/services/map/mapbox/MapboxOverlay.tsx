import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo } from 'react';
import { keysOf, pointAt } from '../geometry';
import type { Overlay, OverlayLayer } from '../port';

function drawLayer({ id, type, style }: OverlayLayer) {
  switch (type) {
    case 'line':
      return <LineLayer key={id} id={id} style={style} />;
    case 'circle':
      return <CircleLayer key={id} id={id} style={style} />;
    case 'symbol':
      return <SymbolLayer key={id} id={id} style={style} />;
  }
}

/** Icons are already as large as a thumb, so the library's default margin would only catch neighbours. */
const HITBOX = { width: 4, height: 4 };

export const MapboxOverlay = memo(function MapboxOverlay({ id, features, layers, onPress }: Overlay) {
  return (
    <ShapeSource
      id={id}
      shape={features}
      hitbox={HITBOX}
      onPress={
        onPress &&
        ((press) =>
          onPress(keysOf(press.features), pointAt([press.coordinates.longitude, press.coordinates.latitude])))
      }
    >
      {layers.map(drawLayer)}
    </ShapeSource>
  );
});
