import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Logo } from '@/components/art/Logo';
import { ValleyPanorama } from '@/components/art/ValleyPanorama';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useFieldInView } from '@/components/ui/keyboard';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/lib/theme';
import { useSettled } from '@/lib/useSettled';

const SLOW_AFTER_MS = 6000;

interface StepFrameProps {
  title: string;
  lead: ReactNode;
  action: string;
  request: Pick<UseMutationResult, 'isPending' | 'error' | 'submittedAt'>;
  onSubmit(): void;
  children: ReactNode;
}

export function StepFrame({ title, lead, action, request, onSubmit, children }: StepFrameProps) {
  const scroller = useRef<ScrollView>(null);
  const { content, onFrameLayout } = useFieldInView(scroller);
  const slow = useSettled(request.submittedAt, SLOW_AFTER_MS) === request.submittedAt && request.isPending;
  const footer = (
    <>
      <FailureBanner error={request.error} onRetry={onSubmit} />
      {slow && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message="This is taking longer than usual."
          action={{ label: 'Retry', onPress: onSubmit }}
        />
      )}
      <Button variant="main" label={action} busy={request.isPending} onPress={() => onSubmit()} />
    </>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <ScrollView
        ref={scroller}
        onLayout={onFrameLayout}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <View ref={content} style={styles.page}>
          <View style={styles.artwork}>
            <ValleyPanorama />
          </View>
          <Column gap={SPACE.section} style={styles.form}>
            <Column gap={6}>
              <Logo size={72} />
              <Txt variant="hero">{title}</Txt>
              <Txt color="muted">{lead}</Txt>
            </Column>
            {children}
          </Column>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  artwork: { flexGrow: 1, minHeight: 160, maxHeight: 420, overflow: 'hidden' },
  form: { marginTop: -36, paddingHorizontal: SPACE.gutter, paddingBottom: 8 },
});
