import { StyleSheet } from 'react-native';
import type { CragDigest } from '@/domain/area';
import { localDay } from '@/domain/days';
import { isInForce, NOTICE_KINDS } from '@/domain/notices';
import { validReports } from '@/domain/reports';
import { formatAgo, joinFacts } from '@/lib/format';
import { useNow } from '@/lib/useNow';
import { useIsOffline } from '@/store/connection';
import { useNewestReport } from '@/store/reports';
import { useForecast } from '@/store/weather';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { CROWD_LOOKS, NOTICE_LOOKS } from './conditionLooks';
import { PillBone, WeatherPill } from './WeatherPill';

/** In place of a report. Only the server can say that there is none. */
export function NoReportPill({ loading, failed }: { loading: boolean; failed: boolean }) {
  if (useIsOffline() || failed)
    return <Pill tone="quiet" icon="cloud-offline-outline" label="Crowd unknown" />;
  return loading ? <PillBone width={112} /> : <Pill tone="quiet" label="No recent report" />;
}

function CrowdPill({ cragId, now }: { cragId: string; now: number }) {
  const { data, isPending, isError } = useNewestReport(cragId);
  const [report] = validReports(data ? [data] : [], now);
  if (!report) return <NoReportPill loading={isPending} failed={isError} />;
  const look = CROWD_LOOKS[report.crowd];
  return <Pill {...look} label={joinFacts(look.label, formatAgo(report.createdAt, now))} />;
}

/** A card's weather, crowd and notices in force. They arrive after the card, which never waits for them. */
export function ConditionPills({ crag }: { crag: CragDigest }) {
  const now = useNow();
  const forecast = useForecast(crag.id);
  const inForce = crag.notices.filter((notice) => isInForce(notice, localDay(now)));
  return (
    <Row wrap gap={4} style={styles.pills}>
      <WeatherPill forecast={forecast} now={now} />
      <CrowdPill cragId={crag.id} now={now} />
      {NOTICE_KINDS.filter((kind) => inForce.some((notice) => notice.kind === kind)).map((kind) => (
        <Pill key={kind} {...NOTICE_LOOKS[kind]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ pills: { marginTop: 4 } });
