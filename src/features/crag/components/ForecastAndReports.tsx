import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { REPORT_VALID_HOURS } from '@/domain/reports';
import { useIsOffline } from '@/store/connection';
import { useForecast } from '@/store/weather';
import { useCragReports } from '../api';
import { ForecastDays } from './ForecastDays';
import { ReportButton } from './ReportButton';
import { Reporter, ReportPills } from './ReportParts';

const MOST_LISTED = 20;

/** Only the server can say that there are none. */
function NoReports({ loading, failed }: { loading: boolean; failed: boolean }) {
  const unknown = useIsOffline() || failed;
  if (loading && !unknown) return <SkeletonRows count={1} lead={32} />;
  return (
    <Card>
      <Txt color="muted">
        {unknown
          ? 'Reports need a connection.'
          : 'Nobody has reported lately. If you’re there, tell the others how it is.'}
      </Txt>
    </Card>
  );
}

export function ForecastAndReports({ cragId }: { cragId: string }) {
  const { now, error, reports, heldBackBy } = useCragReports(cragId);
  const forecast = useForecast(cragId);
  return (
    <Column role="region" aria-label="Forecast and reports">
      <Card>
        <ForecastDays forecast={forecast} now={now} />
      </Card>
      <Section
        title="Reports"
        aside={
          <ReportButton cragId={cragId} heldBackBy={heldBackBy} variant="link" icon="add" label="Add yours" />
        }
      >
        {!reports?.length && <NoReports loading={!reports} failed={Boolean(error)} />}
        {reports?.slice(0, MOST_LISTED).map((report) => (
          <Card key={report.userId}>
            <Row wrap gap={4}>
              <ReportPills report={report} />
            </Row>
            <Reporter report={report} now={now} />
          </Card>
        ))}
      </Section>
      <Txt variant="small">A report on crowd and parking lasts {REPORT_VALID_HOURS} hours.</Txt>
    </Column>
  );
}
