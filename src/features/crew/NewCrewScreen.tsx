import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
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
import { useCrewFounding } from './api';
import { HomeCragField } from './components/HomeCragField';
import { GateChoice } from './team/GateChoice';

export function NewCrewScreen({ route }: StaticScreenProps<{ cragId?: string } | undefined>) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const [crewId] = useState(() => randomUUID());
  const founding = useCrewFounding(crewId);
  const { control, formState, handleSubmit } = useForm<CrewInput>({
    resolver: zodResolver(crewInputSchema),
    defaultValues: { name: '', cragId: route.params?.cragId ?? null, gateMode: 'approval' },
  });
  const leave = useLeaveGuard(formState.isDirty);
  const openCrew = () => leave(() => navigation.dispatch(StackActions.replace('CrewPage', { crewId })));
  const create = handleSubmit((crew) => founding.mutate(crew, { onSuccess: openCrew }));

  return (
    <Screen
      title="New crew"
      footer={
        <>
          <FailureBanner error={founding.error} />
          <Button variant="main" label="Create crew" busy={founding.isPending} onPress={() => create()} />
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
        placeholder="Tuesday Night Crimpers"
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="cragId"
        render={({ field }) => <HomeCragField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="gateMode"
        render={({ field }) => <GateChoice value={field.value} onChange={field.onChange} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { height: 150, borderRadius: RADIUS.card, overflow: 'hidden' } });
