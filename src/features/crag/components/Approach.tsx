import { CragMiniMap } from '@/components/shared/map/CragMiniMap';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Txt } from '@/components/ui/Txt';
import type { GuideCrag } from '@/domain/guide';
import { StewardsRow } from './StewardsRow';

export function Approach({ crag }: { crag: GuideCrag }) {
  return (
    <>
      <Card>
        <Txt selectable color={crag.approachText ? 'text' : 'muted'}>
          {crag.approachText || 'Nobody has described the way in yet.'}
        </Txt>
      </Card>
      <CragMiniMap crag={crag} />
      <RowGroup>
        <StewardsRow crag={crag} />
      </RowGroup>
    </>
  );
}
