import { useState } from 'react';
import { CragMiniMap } from '@/components/shared/map/CragMiniMap';
import { GroupRow } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import type { GuideCrag } from '@/domain/guide';
import { opening } from '../words';

/** The start of the approach notes. It opens all of them, with the map and directions. */
export function ApproachRow({ crag }: { crag: GuideCrag }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <GroupRow
        icon="walk"
        title="Approach and map"
        detail={opening(crag.approachText, 70)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Approach" onClose={() => setOpen(false)}>
          {crag.approachMinutes !== null && <Txt variant="mono">{crag.approachMinutes} min walk</Txt>}
          <Txt selectable color={crag.approachText ? 'text' : 'muted'}>
            {crag.approachText || 'Nobody has described the way in yet.'}
          </Txt>
          <CragMiniMap crag={crag} />
        </Sheet>
      )}
    </>
  );
}
