import { useNavigation } from '@react-navigation/native';
import { CragMiniMap } from '@/components/shared/map/CragMiniMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Txt } from '@/components/ui/Txt';
import type { GuideCrag } from '@/domain/guide';
import { useAccount } from '@/services/context';
import { StewardsRow } from './StewardsRow';

export function Approach({ crag }: { crag: GuideCrag }) {
  const navigation = useNavigation();
  const isSteward = crag.stewardIds.includes(useAccount().userId);
  return (
    <>
      <Card>
        <Txt selectable color={crag.approachText ? 'text' : 'muted'}>
          {crag.approachText || 'Nobody has described the way in yet.'}
        </Txt>
        {isSteward && !crag.approachText && (
          <Button
            icon="pencil"
            label="Describe it"
            onPress={() => navigation.navigate('CragDetails', { cragId: crag.id })}
          />
        )}
      </Card>
      <CragMiniMap crag={crag} />
      <RowGroup>
        <StewardsRow crag={crag} />
      </RowGroup>
    </>
  );
}
