import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { CrewEmblem } from '@/components/art/Badges';
import { GatheringScenery } from '@/components/art/GatheringScenery';
import { ClimberFigure } from '@/components/shared/ClimberFigure';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { type CrewInput, crewInputSchema } from '@/domain/teams';
import { RADIUS } from '@/lib/theme';
import { useAccount } from '@/services/context';
import { GateChoice } from '../team/GateChoice';
import { HomeCragField } from './HomeCragField';

const WORDS = {
  new: { title: 'New crew', action: 'Create crew' },
  edit: { title: 'Edit crew', action: 'Save changes' },
};

interface CrewFormProps {
  /** Once a crew exists, its gate is set on its team screen. */
  job: keyof typeof WORDS;
  crewId: string;
  initial: CrewInput;
  send(crew: CrewInput): Promise<unknown>;
  /** Leaves the screen. */
  onSaved(): void;
}

export function CrewForm({ job, crewId, initial, send, onSaved }: CrewFormProps) {
  const { userId } = useAccount();
  const saving = useMutation({ mutationFn: send });
  const { control, formState, handleSubmit } = useForm<CrewInput>({
    resolver: zodResolver(crewInputSchema),
    defaultValues: initial,
  });
  const leave = useLeaveGuard(formState.isDirty);
  const save = handleSubmit((crew) => saving.mutate(crew, { onSuccess: () => leave(onSaved) }));

  return (
    <Screen
      title={WORDS[job].title}
      locked={saving.isPending}
      footer={
        <>
          <FailureBanner error={saving.error} />
          <Button variant="main" label={WORDS[job].action} busy={saving.isPending} onPress={() => save()} />
        </>
      }
    >
      <Row gap={28} justify="center" style={styles.preview}>
        <GatheringScenery of="crew" seed={crewId} />
        <CrewEmblem seed={crewId} size={88} />
        <ClimberFigure userId={userId} height={128} stance="waving" />
      </Row>
      <FormField
        control={control}
        name="name"
        label="Crew name"
        placeholder="The Crimpers"
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="cragId"
        render={({ field }) => <HomeCragField value={field.value} onChange={field.onChange} />}
      />
      {job === 'new' && (
        <Controller
          control={control}
          name="gateMode"
          render={({ field }) => <GateChoice value={field.value} onChange={field.onChange} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { height: 150, borderRadius: RADIUS.card, overflow: 'hidden' } });
