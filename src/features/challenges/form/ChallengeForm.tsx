import { zodResolver } from '@hookform/resolvers/zod';
import { addMonths } from 'date-fns/addMonths';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { xor, xorBy } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DayField } from '@/components/ui/DayPicker';
import { FormField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Txt, useTextScale } from '@/components/ui/Txt';
import { type ChallengeInput, challengeInputSchema } from '@/domain/challenges';
import { type Day, localDay } from '@/domain/days';
import type { ChallengeDoc } from '@/domain/documents';
import type { RouteStamp } from '@/domain/routes';
import { useChallengeSaving } from '../api';
import { TargetsField } from './TargetsField';

/** Holds a date with its year on one line. */
const DAY_FIELD_WIDTH = 140;

/** This device's offset from UTC as that day ends, which summer time may make different from today's. */
const offsetOn = (day: Day) => -endOfDay(parseISO(day)).getTimezoneOffset();

function blankChallenge(): ChallengeInput {
  const lastDay = localDay(addMonths(Date.now(), 1));
  return {
    title: '',
    firstDay: localDay(),
    lastDay,
    utcOffsetMinutes: offsetOn(lastDay),
    rules: '',
    routeIds: [],
  };
}

interface ChallengeFormProps {
  /** The challenge to correct. Without it a new one is made. */
  former?: ChallengeDoc;
  /** Leaves the screen. */
  onSaved(challenge: ChallengeDoc): void;
}

export function ChallengeForm({ former, onSaved }: ChallengeFormProps) {
  const [challengeId] = useState(() => former?.id ?? randomUUID());
  const [targets, setTargets] = useState(former?.routes ?? []);
  const saving = useChallengeSaving(challengeId);
  const { control, formState, getValues, handleSubmit, setValue } = useForm<ChallengeInput>({
    resolver: zodResolver(challengeInputSchema),
    defaultValues: former ?? blankChallenge(),
  });
  const firstDay = useController({ control, name: 'firstDay' }).field;
  const lastDay = useController({ control, name: 'lastDay' }).field;
  const setRouteIds = useController({ control, name: 'routeIds' }).field.onChange;
  const leave = useLeaveGuard(formState.isDirty);
  const save = handleSubmit((input) =>
    saving.mutate(input, { onSuccess: ({ challenge }) => leave(() => onSaved(challenge)) }),
  );

  function endOn(day: Day) {
    lastDay.onChange(day);
    setValue('utcOffsetMinutes', offsetOn(day));
  }
  function startOn(day: Day) {
    firstDay.onChange(day);
    if (day > lastDay.value) endOn(day);
  }
  // Steady, so that picking one route does not redraw the other hundred.
  const toggleTarget = useCallback(
    (route: RouteStamp) => {
      setTargets((routes) => xorBy(routes, [route], ({ routeId }) => routeId));
      setRouteIds(xor(getValues('routeIds'), [route.routeId]));
    },
    [getValues, setRouteIds],
  );
  const dayField = { flexGrow: 1, flexShrink: 1, flexBasis: DAY_FIELD_WIDTH * useTextScale() };

  return (
    <Screen
      title={former ? 'Edit challenge' : 'New challenge'}
      locked={saving.isPending}
      footer={
        <>
          <FailureBanner error={saving.error} />
          <Button
            variant="main"
            label={former ? 'Save changes' : 'Create challenge'}
            busy={saving.isPending}
            onPress={() => save()}
          />
        </>
      }
    >
      {former && former.entrantCount > 0 && (
        <Banner
          icon="information-circle-outline"
          message="The code stays the same. New dates or routes recount everyone’s progress."
        />
      )}
      <FormField
        control={control}
        name="title"
        label="Title"
        placeholder="Spring Classics"
        autoCapitalize="words"
      />
      <Column gap={6}>
        <Row wrap align="flex-start">
          <View style={dayField}>
            <DayField label="First day" value={firstDay.value} onPick={startOn} />
          </View>
          <View style={dayField}>
            <DayField label="Last day" value={lastDay.value} earliest={firstDay.value} onPick={endOn} />
          </View>
        </Row>
        <Txt variant="small">Any send dated on one of these days counts.</Txt>
      </Column>
      <FormField
        control={control}
        name="rules"
        label="Rules (optional)"
        placeholder="Prizes, ethics, where to meet"
        multiline
      />
      <TargetsField value={targets} error={formState.errors.routeIds?.message} onToggle={toggleTarget} />
    </Screen>
  );
}
