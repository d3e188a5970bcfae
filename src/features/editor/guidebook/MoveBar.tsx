import { useState } from 'react';
import { Txt } from '@/components/ui/Txt';
import type { Guide } from '@/domain/guide';
import { ActionBar } from '../components/ActionBar';
import { PlaceSheet } from '../components/PlaceSheet';
import { sectorPlaces } from '../places';
import type { Part } from './rows';
import type { Move } from './useMove';

/** The footer while a part is picked up. */
export function MoveBar({ guide, move, part }: { guide: Guide; move: Move; part: Part }) {
  const [choosing, setChoosing] = useState(false);
  const canLeaveWall = part.kind !== 'wall' && guide.walls.length > 1 && !move.isPending;
  return (
    <>
      <Txt aria-live="polite" variant="control" centred numberOfLines={3}>
        Tap the new place for {part.name}.
      </Txt>
      <ActionBar
        error={move.error}
        onRetry={move.retry}
        other={canLeaveWall && { label: 'To another wall', onPress: () => setChoosing(true) }}
        main={{ label: move.isPending ? 'Moving' : 'Cancel', busy: move.isPending, onPress: move.cancel }}
      />
      {choosing && (
        <PlaceSheet
          title="Move to"
          places={part.kind === 'sector' ? guide.walls : sectorPlaces(guide)}
          chosenId={part.parentId}
          onChoose={(id) => move.putDown(id, null)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
