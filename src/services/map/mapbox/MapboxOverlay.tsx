import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo } from 'react';
import { keysOf, pointAt } from '../geometry';
import type { Overlay, OverlayLayer, SurfaceProps } from '../port';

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

/** Every render turns all of the features into JSON, so `onPress` must not change with each. */
export const MapboxOverlay = memo(function MapboxOverlay({
  id,
  features,
  layers,
  pressable,
  onPress,
}: Overlay & Required<Pick<SurfaceProps, 'onPress'>>) {
  return (
    <ShapeSource
      id={id}
      shape={features}
      hitbox={HITBOX}
      onPress={
        pressable
          ? ({ coordinates, features: pressed }) =>
              onPress(pointAt([coordinates.longitude, coordinates.latitude]), keysOf(pressed))
          : undefined
      }
    >
      {layers.map(drawLayer)}
    </ShapeSource>
  );
});
