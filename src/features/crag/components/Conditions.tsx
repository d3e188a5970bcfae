import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { NoReportPill } from '@/components/shared/ConditionPills';
import { WeatherPill } from '@/components/shared/WeatherPill';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hairline } from '@/components/ui/Hairline';
import { RowChevron } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { reportHoldingBack, validReports } from '@/domain/reports';
import { TARGET } from '@/lib/theme';
import { useNow } from '@/lib/useNow';
import { useAccount } from '@/services/context';
import { useForecast } from '@/store/weather';
import { useCragReports } from '../api';
import { ForecastDays } from './ForecastDays';
import { Reporter, ReportPills } from './ReportParts';
import { ReportSheet } from './ReportSheet';

const MOST_LISTED = 20;

/** Weather and the climbers' reports, live. */
export function Conditions({ cragId }: { cragId: string }) {
  const now = useNow();
  const { userId } = useAccount();
  const forecast = useForecast(cragId);
  const live = useCragReports(cragId);
  const reports = validReports(live.reports ?? [], now);
  const [newest] = reports;
  const [sheet, setSheet] = useState<'new' | 'all'>();
  const close = () => setSheet(undefined);

  return (
    <Card role="region" aria-label="Conditions">
      <Row wrap gap={4}>
        <WeatherPill forecast={forecast} now={now} />
        {newest ? (
          <ReportPills report={newest} />
        ) : (
          <NoReportPill loading={!live.reports} failed={Boolean(live.error)} />
        )}
      </Row>
      {newest && (
        <Tappable
          accessibilityHint="Shows all recent reports"
          style={styles.newest}
          onPress={() => setSheet('all')}
        >
          <Column fill>
            <Reporter report={newest} now={now} noteLines={2} />
          </Column>
          {reports.length > 1 && (
            <Txt variant="mono" color="muted">
              +{reports.length - 1}
            </Txt>
          )}
          <RowChevron />
        </Tappable>
      )}
      <Hairline />
      <ForecastDays forecast={forecast} now={now} />
      <Button icon="megaphone-outline" label="Report conditions" onPress={() => setSheet('new')} />

      {sheet === 'new' && (
        <ReportSheet cragId={cragId} heldBackBy={reportHoldingBack(userId, reports, now)} onClose={close} />
      )}
      {sheet === 'all' && (
        <Sheet title="Recent reports" onClose={close}>
          {reports.slice(0, MOST_LISTED).map((report) => (
            <Column key={report.userId}>
              <Hairline />
              <Reporter report={report} now={now} />
              <Row wrap gap={4}>
                <ReportPills report={report} />
              </Row>
            </Column>
          ))}
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  newest: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
