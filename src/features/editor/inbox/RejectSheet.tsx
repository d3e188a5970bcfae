import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { z } from 'zod';
import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/Field';
import { Row } from '@/components/ui/Stack';
import { rejectionReasonSchema } from '@/domain/crags';
import type { RouteFacts } from '@/domain/routes';
import { showToast } from '@/store/toast';
import { useCragEdits } from '../api';
import { FormSheet } from '../components/FormSheet';

const resolver = zodResolver(z.object({ reason: rejectionReasonSchema }));

const USUAL_REASONS = {
  'Already listed': 'This line is already in the guide.',
  'Needs detail': 'Please say where it starts and where it goes.',
  'No access': 'Climbing isn’t allowed there.',
};

export function RejectSheet({ route, onClose }: { route: RouteFacts; onClose(): void }) {
  const send = useCragEdits(route.cragId);
  const form = useForm({ resolver, defaultValues: { reason: '' } });
  useLeaveGuard(form.formState.isDirty);
  const rejecting = useMutation({
    mutationFn: (reason: string) => send({ action: 'rejectRoute', routeId: route.id, reason }),
    onSuccess: () => showToast({ message: `Rejected ${route.name}` }),
  });
  const submit = form.handleSubmit(({ reason }) => rejecting.mutate(reason, { onSuccess: onClose }));
  const append = (sentence: string) =>
    form.setValue('reason', `${form.getValues('reason').replace(sentence, '').trim()} ${sentence}`.trim(), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <FormSheet
      title={`Reject ${route.name}`}
      dirty={form.formState.isDirty}
      onClose={onClose}
      action="Reject route"
      request={rejecting}
      onSubmit={submit}
    >
      <FormField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Its author reads this, and can correct the route and send it again."
        multiline
      />
      <Row wrap gap={6} style={{ rowGap: 0 }}>
        {Object.entries(USUAL_REASONS).map(([label, sentence]) => (
          <Chip key={label} label={label} onPress={() => append(sentence)} />
        ))}
      </Row>
    </FormSheet>
  );
}
