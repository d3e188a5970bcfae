import { Avatar } from '@/components/shared/Avatar';
import { CROWD_LOOKS, PARKING_LOOKS } from '@/components/shared/conditionLooks';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { ConditionReport } from '@/domain/reports';
import { formatAgo, joinFacts } from '@/lib/format';
import { useClimber } from '@/store/climbers';

export function ReportPills({ report: { crowd, parking } }: { report: ConditionReport }) {
  return (
    <>
      <Pill {...CROWD_LOOKS[crowd]} {...(crowd === 'some' && { label: 'Some people' })} />
      <Pill {...PARKING_LOOKS[parking]} label={`Parking ${parking}`} />
    </>
  );
}

interface ReporterProps {
  report: ConditionReport;
  now: number;
}

/** Who made a report and when, with their note. */
export function Reporter({ report: { userId, createdAt, note }, now }: ReporterProps) {
  const climber = useClimber(userId);
  return (
    <Row gap={12} align={note ? 'flex-start' : 'center'}>
      <Avatar userId={userId} size={32} />
      <Column fill gap={0}>
        {note !== '' && (
          <Txt variant="small" color="text">
            {note}
          </Txt>
        )}
        <Txt variant="small" numberOfLines={2}>
          {joinFacts(formatAgo(createdAt, now), climber?.displayName)}
        </Txt>
      </Column>
    </Row>
  );
}
