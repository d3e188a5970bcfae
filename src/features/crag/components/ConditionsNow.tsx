import { StyleSheet } from 'react-native';
import { NoReportPill } from '@/components/shared/ConditionPills';
import { WeatherPill } from '@/components/shared/WeatherPill';
import { Row } from '@/components/ui/Stack';
import { useIsCramped } from '@/components/ui/Txt';
import { useForecast } from '@/store/weather';
import { useCragReports } from '../api';
import { ReportButton } from './ReportButton';
import { ReportPills } from './ReportParts';

/** The weather and the newest report in one live line, with the way to add a report. */
export function ConditionsNow({ cragId }: { cragId: string }) {
  const { now, error, reports, heldBackBy } = useCragReports(cragId);
  const forecast = useForecast(cragId);
  const cramped = useIsCramped();
  return (
    <Row wrap={cramped} role="region" aria-label="Conditions now" style={styles.line}>
      <Row fill={!cramped} wrap gap={4} style={styles.pills}>
        <WeatherPill forecast={forecast} now={now} />
        {reports?.[0] ? (
          <ReportPills report={reports[0]} />
        ) : (
          <NoReportPill loading={!reports} failed={Boolean(error)} />
        )}
      </Row>
      <ReportButton
        cragId={cragId}
        heldBackBy={heldBackBy}
        variant={cramped ? 'solid' : 'link'}
        style={cramped && styles.ownLine}
        label="Report"
        aria-label="Report conditions"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  pills: { maxWidth: '100%', paddingVertical: 8 },
  ownLine: { width: '100%', marginBottom: 4 },
});
