import { zodResolver } from '@hookform/resolvers/zod';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { CODE_FIELD } from '@/components/shared/codeField';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { CODE_LENGTH, codeSchema, SIGN_IN_CODE, tidyCode } from '@/domain/codes';
import { useNow } from '@/lib/useNow';
import { showToast } from '@/store/toast';
import { useCodeCheck, useCodeRequest } from '../api';
import { StepFrame } from './StepFrame';

function ResendButton({ sentAt, busy, onPress }: { sentAt: number; busy: boolean; onPress(): void }) {
  const wait = SIGN_IN_CODE.resendAfterSeconds - differenceInSeconds(useNow(1000), sentAt);
  return (
    <Button
      variant="plain"
      label={wait > 0 ? `Resend in ${wait} s` : 'Resend code'}
      disabled={wait > 0}
      busy={busy}
      onPress={onPress}
    />
  );
}

export function CodeStep({ email, onChangeAddress }: { email: string; onChangeAddress(): void }) {
  const check = useCodeCheck(email);
  const resend = useCodeRequest();
  const [sentAt, setSentAt] = useState(Date.now);
  const form = useForm({
    resolver: zodResolver(z.object({ code: codeSchema })),
    defaultValues: { code: '' },
  });
  const submit = form.handleSubmit(({ code }) => check.mutate(code));

  async function paste() {
    // A refused clipboard is the same as an empty one: the field then says what a code looks like.
    form.setValue('code', tidyCode(await getStringAsync().catch(() => '')));
    await submit();
  }

  function onResent() {
    setSentAt(Date.now());
    form.reset();
    check.reset();
    showToast({ message: 'A new code is on its way.' });
  }

  return (
    <StepFrame
      title="Check your mail"
      lead={
        <>
          We sent an {CODE_LENGTH}-character code to <Txt variant="strong">{email}</Txt>. It works for{' '}
          {SIGN_IN_CODE.validMinutes} minutes.
        </>
      }
      action="Sign in"
      request={check}
      onSubmit={submit}
    >
      <Column gap={4}>
        <FormField
          {...CODE_FIELD}
          control={form.control}
          name="code"
          label="Sign-in code"
          autoFocus
          autoComplete="one-time-code"
          onSubmitEditing={() => submit()}
          after={<Button variant="plain" label="Paste" onPress={paste} />}
        />
        <Row wrap justify="space-between">
          <Button variant="plain" label="Change address" onPress={onChangeAddress} />
          <ResendButton
            sentAt={sentAt}
            busy={resend.isPending}
            onPress={() => resend.mutate(email, { onSuccess: onResent })}
          />
        </Row>
        <FailureBanner error={resend.error} />
      </Column>
    </StepFrame>
  );
}
