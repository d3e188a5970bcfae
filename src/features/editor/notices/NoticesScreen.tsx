import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit/string';
import { NOTICE_LOOKS } from '@/components/shared/conditionLooks';
import { TappableCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { localDay } from '@/domain/days';
import type { GuideCrag } from '@/domain/guide';
import { LIMITS } from '@/domain/limits';
import { noticePhase } from '@/domain/notices';
import { formatSeason } from '@/lib/formatConditions';
import { useNow } from '@/lib/useNow';
import { ActionBar } from '../components/ActionBar';
import { CragGate } from '../components/CragGate';

const TITLE = 'Notices';

const PHASE_NAMES = { inForce: 'In force', coming: 'Coming', ended: 'Ended' };

function Notices({ crag: { id: cragId, notices } }: { crag: GuideCrag }) {
  const navigation = useNavigation();
  const today = localDay(useNow());
  const open = (noticeId?: string) => navigation.navigate('NoticeForm', { cragId, noticeId });
  const isFull = notices.length >= LIMITS.noticesPerCrag;
  return (
    <Screen
      title={TITLE}
      footer={
        isFull ? (
          <Txt color="muted" centred>
            A crag can have at most {LIMITS.noticesPerCrag} notices. Remove one to add another.
          </Txt>
        ) : (
          <ActionBar main={{ icon: 'add', label: 'Add notice', onPress: open }} />
        )
      }
    >
      {notices.length === 0 && (
        <EmptyState
          drawing="signpost"
          title="No notices"
          message="Tell visitors about closures, parking and crowds before they set off."
        />
      )}
      <Column>
        {notices.map((notice) => {
          const look = NOTICE_LOOKS[notice.kind];
          const phase = noticePhase(notice, today);
          return (
            <TappableCard key={notice.id} onPress={() => open(notice.id)}>
              <Column>
                <Row wrap justify="space-between">
                  <Pill {...look} tone={phase === 'inForce' ? look.tone : 'quiet'} />
                  <Txt variant="label">{PHASE_NAMES[phase]}</Txt>
                </Row>
                <Txt numberOfLines={4}>{notice.text}</Txt>
                <Txt variant="small">{upperFirst(formatSeason(notice)) || 'Until it is removed'}</Txt>
              </Column>
            </TappableCard>
          );
        })}
      </Column>
    </Screen>
  );
}

export function NoticesScreen({ route }: StaticScreenProps<{ cragId: string }>) {
  return (
    <CragGate cragId={route.params.cragId} title={TITLE}>
      {({ crag }) => <Notices crag={crag} />}
    </CragGate>
  );
}
