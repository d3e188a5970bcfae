import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { CROWD_LOOKS, PARKING_LOOKS } from '@/components/shared/conditionLooks';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import {
  type ConditionReport,
  REPORT_VALID_HOURS,
  type ReportInput,
  reportInputSchema,
} from '@/domain/reports';
import { formatNextReport } from '@/lib/formatConditions';
import { showToast } from '@/store/toast';
import { useReportSending } from '../api';
import { LevelField } from './LevelField';

interface ReportSheetProps {
  cragId: string;
  /** The climber's last report here, while it is too soon for another. */
  heldBackBy?: ConditionReport;
  onClose(): void;
}

export function ReportSheet({ cragId, heldBackBy, onClose }: ReportSheetProps) {
  const sending = useReportSending(cragId);
  const { control, handleSubmit } = useForm<ReportInput>({
    resolver: zodResolver(reportInputSchema),
    defaultValues: { note: '' },
  });
  const [crowd, parking, typedNote] = useWatch({ control, name: ['crowd', 'parking', 'note'] });
  const note = typedNote.trim();
  useLeaveGuard(note !== '');
  // The report that is being sent can come back through the live list before its own answer does.
  const earlier = sending.isPending ? undefined : heldBackBy;

  function finish() {
    showToast({ message: 'Thanks, your report is live' });
    onClose();
  }
  const send = handleSubmit((input) => sending.mutate({ ...input, note }, { onSuccess: finish }));

  // Only the answer was lost, and the live list has the report.
  const hasLanded =
    sending.isError && earlier?.note === note && earlier.crowd === crowd && earlier.parking === parking;
  const onLanded = useEffectEvent(finish);
  useEffect(() => {
    if (hasLanded) onLanded();
  }, [hasLanded]);

  // Over another crag, which a link has opened, it would seem to be about that one.
  if (!useIsFocused()) return null;
  return (
    <Sheet
      title="Report conditions"
      dirty={note !== ''}
      locked={sending.isPending}
      onClose={onClose}
      footer={
        <>
          {!earlier && <FailureBanner error={sending.error} />}
          <Button
            variant="main"
            label="Send report"
            busy={sending.isPending}
            disabled={Boolean(earlier)}
            onPress={() => send()}
          />
        </>
      }
    >
      {earlier && <Banner tone="warning" icon="time-outline" message={formatNextReport(earlier.createdAt)} />}
      <LevelField control={control} name="crowd" label="Crowd" icon="person" looks={CROWD_LOOKS} />
      <LevelField control={control} name="parking" label="Parking spaces" icon="car" looks={PARKING_LOOKS} />
      <FormField
        control={control}
        name="note"
        label="Note"
        placeholder="Dry rock? Midges? Optional."
        hint={`Everyone sees your report, with your name, for ${REPORT_VALID_HOURS} hours.`}
        multiline
      />
    </Sheet>
  );
}
