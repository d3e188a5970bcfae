import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { NoReportPill } from '@/components/shared/ConditionPills';
import { WeatherPill } from '@/components/shared/WeatherPill';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { REPORT_VALID_HOURS, reportHoldingBack, validReports } from '@/domain/reports';
import { useNow } from '@/lib/useNow';
import { useAccount } from '@/services/context';
import { useForecast } from '@/store/weather';
import { useCragReports } from '../api';
import { ForecastDays } from './ForecastDays';
import { Reporter, ReportPills } from './ReportParts';
import { ReportSheet } from './ReportSheet';

const MOST_LISTED = 20;

function useConditions(cragId: string) {
  const now = useNow();
  const { reports, error } = useCragReports(cragId);
  return { now, error, forecast: useForecast(cragId), reports: reports && validReports(reports, now) };
}

/** The weather and the newest report in one live line, with the way to add a report. */
export function ConditionsNow({ cragId }: { cragId: string }) {
  const { userId } = useAccount();
  const { now, error, forecast, reports } = useConditions(cragId);
  const [reporting, setReporting] = useState(false);
  return (
    <Row role="region" aria-label="Conditions now">
      <Row fill wrap gap={4}>
        <WeatherPill forecast={forecast} now={now} />
        {reports?.[0] ? (
          <ReportPills report={reports[0]} />
        ) : (
          <NoReportPill loading={!reports} failed={Boolean(error)} />
        )}
      </Row>
      <Button
        variant="plain"
        label="Report"
        aria-label="Report conditions"
        style={styles.link}
        onPress={() => setReporting(true)}
      />
      {reporting && (
        <ReportSheet
          cragId={cragId}
          heldBackBy={reportHoldingBack(userId, reports ?? [], now)}
          onClose={() => setReporting(false)}
        />
      )}
    </Row>
  );
}

export function ForecastAndReports({ cragId }: { cragId: string }) {
  const { now, forecast, reports } = useConditions(cragId);
  return (
    <Column role="region" aria-label="Forecast and reports">
      <Card>
        <ForecastDays forecast={forecast} now={now} />
      </Card>
      {reports?.slice(0, MOST_LISTED).map((report) => (
        <Card key={report.userId}>
          <Row wrap gap={4}>
            <ReportPills report={report} />
          </Row>
          <Reporter report={report} now={now} />
        </Card>
      ))}
      <Txt variant="small" centred>
        Climbers at the crag report crowd and parking. A report lasts {REPORT_VALID_HOURS} hours.
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: 0 } });
