import { Image, Images } from '@rnmapbox/maps';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MapIcon } from '../port';

/** Each icon has an `Images` of its own, since iOS never registers a child that joins a mounted one. */
export const MapboxIcon = memo(
  function MapboxIcon({ name, size, paths }: MapIcon) {
    return (
      <Images>
        <Image name={name}>
          <View collapsable={false} style={{ width: size, height: size }}>
            <Svg width={size} height={size}>
              {paths.map((path, order) => (
                <Path key={order} {...path} />
              ))}
            </Svg>
          </View>
        </Image>
      </Images>
    );
  },
  (before, after) => before.name === after.name,
);
