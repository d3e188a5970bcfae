import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { DayField } from '@/components/ui/DayPicker';
import { FieldError, FormField } from '@/components/ui/Field';
import { RowGroup, SwitchRow } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Column, Row } from '@/components/ui/Stack';
import { Txt, useTextScale } from '@/components/ui/Txt';
import { type Notice, type NoticeKind, noticeSchema } from '@/domain/notices';
import { useCragEdits } from '../api';
import { ActionBar } from '../components/ActionBar';
import { CragGate } from '../components/CragGate';
import { RemoveButton } from '../components/RemoveButton';

const KIND_NAMES: Record<NoticeKind, string> = { closure: 'Closure', parking: 'Parking', crowd: 'Crowds' };
const PROMPTS: Record<NoticeKind, string> = {
  closure: 'What is closed, and why',
  parking: 'Where to park, and where not to',
  crowd: 'When it gets busy, and where else to go',
};
const LEAST_DAY_WIDTH = 130;
const BLANK = { kind: 'closure', text: '', from: null, until: null, yearly: false } as const;
/** The three are checked together, so a change to one may clear another's error. */
const SEASON: { deps: (keyof Notice)[] } = { deps: ['from', 'until', 'yearly'] };

function SeasonDay({
  control,
  name,
  label,
}: {
  control: Control<Notice>;
  name: 'from' | 'until';
  label: string;
}) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name, rules: SEASON });
  return (
    <View style={{ flexGrow: 1, flexBasis: LEAST_DAY_WIDTH * useTextScale() }}>
      <DayField
        label={label}
        value={value}
        error={fieldState.error?.message}
        onPick={onChange}
        onClear={() => onChange(null)}
      />
    </View>
  );
}

function SeasonFields({ control }: { control: Control<Notice> }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'yearly', rules: SEASON });
  return (
    <Column>
      <Row wrap align="flex-start">
        <SeasonDay control={control} name="from" label="First day" />
        <SeasonDay control={control} name="until" label="Last day" />
      </Row>
      <RowGroup>
        <SwitchRow
          icon="repeat"
          title="Repeat every year"
          detail="For a nesting season, say"
          value={value}
          onChange={onChange}
        />
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
      {!value && <Txt variant="small">Without a last day it shows until you remove it.</Txt>}
    </Column>
  );
}

function NoticeForm({ cragId, notice }: { cragId: string; notice?: Notice }) {
  const send = useCragEdits(cragId);
  const [{ opened, isNew }] = useState(() => ({
    opened: notice ?? { ...BLANK, id: randomUUID() },
    isNew: !notice,
  }));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noticeSchema),
    defaultValues: opened,
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { isDirty } = formState;
  const leave = useLeaveGuard(isDirty);
  const saving = useMutation({
    mutationFn: (values: Notice) => send({ action: 'putNotice', notice: values }),
  });
  const submit = handleSubmit((values) =>
    isDirty || saving.isError ? saving.mutate(values, { onSuccess: () => leave() }) : leave(),
  );

  return (
    <Screen
      title={isNew ? 'Add notice' : 'Edit notice'}
      locked={saving.isPending}
      footer={
        <ActionBar
          error={saving.error}
          main={{ label: 'Save notice', busy: saving.isPending, onPress: submit }}
        />
      }
    >
      <Segments<NoticeKind> label="Kind of notice" options={KIND_NAMES} value={kind} onChange={setKind} />
      <FormField
        control={control}
        name="text"
        label="Notice"
        placeholder={PROMPTS[kind]}
        hint="Shown on the crag’s card, its page and its routes."
        multiline
      />
      <SeasonFields control={control} />
      {!isNew && (
        <RemoveButton
          cragId={cragId}
          edit={{ action: 'removeNotice', noticeId: opened.id }}
          subject="notice"
          name="the notice"
          warning="Visitors will no longer see it."
          onRemoved={leave}
        />
      )}
    </Screen>
  );
}

export function NoticeFormScreen({ route }: StaticScreenProps<{ cragId: string; noticeId?: string }>) {
  const { cragId, noticeId } = route.params;
  return (
    <CragGate cragId={cragId} title="Notice">
      {({ crag }) => (
        <NoticeForm key={noticeId} cragId={cragId} notice={crag.notices.find(({ id }) => id === noticeId)} />
      )}
    </CragGate>
  );
}
