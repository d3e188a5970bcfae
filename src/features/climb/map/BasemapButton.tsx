import { useState } from 'react';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { RoundButton } from '@/components/ui/RoundButton';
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

  return (
    <>
      <RoundButton
        variant="floating"
        icon="layers-outline"
        label="Map type"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title="Map type"
          options={basemaps.map((basemap) => ({ value: basemap, ...BASEMAPS[basemap] }))}
          value={value}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
