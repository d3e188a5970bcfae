import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useServices } from '@/services/context';
import type { Basemap } from '@/services/map/port';

const BASEMAPS = {
  paper: { label: 'Map', icon: 'map-outline' },
  satellite: { label: 'Satellite', icon: 'earth-outline' },
  terrain: { label: '3D terrain', icon: 'prism-outline' },
} as const;

export function BasemapButton({ value, onChange }: { value: Basemap; onChange(basemap: Basemap): void }) {
  const { basemaps } = useServices().map;
  const [choosing, setChoosing] = useState(false);
  if (basemaps.length < 2) return null;

  function choose(basemap: Basemap) {
    setChoosing(false);
    onChange(basemap);
  }

  return (
    <>
      <RoundButton
        variant="floating"
        icon="layers-outline"
        label="Map type"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title="Map type" onClose={() => setChoosing(false)}>
          <Column role="radiogroup" aria-label="Map type">
            {basemaps.map((basemap) => (
              <Button
                key={basemap}
                {...BASEMAPS[basemap]}
                role="radio"
                aria-checked={basemap === value}
                variant={basemap === value ? 'solid' : 'soft'}
                onPress={() => choose(basemap)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
