import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import type { CragEdit } from '@/domain/crags';
import type { RouteInput } from '@/domain/routes';
import { showToast } from '@/store/toast';
import { useCragEdits } from '../api';
import { ActionBar } from '../components/ActionBar';
import type { RouteForm } from './useRouteForm';

/** What one of the form's buttons does. */
export interface WayToSave {
  label: string;
  edits(route: RouteInput): (CragEdit | false)[];
  toast(name: string): string;
  onSaved(route: RouteInput): void;
}

interface SavingScreenProps extends Pick<RouteForm, 'form'> {
  title: string;
  cragId: string;
  main: WayToSave;
  other?: WayToSave;
  children: ReactNode;
}

/** A route's form over its ways to save. Retry takes the way that failed, with the form as it now stands. */
export function SavingScreen({ title, cragId, form, main, other, children }: SavingScreenProps) {
  const send = useCragEdits(cragId);
  const { mutate, variables, error, isPending } = useMutation({
    mutationFn: ({ way, route }: { way: WayToSave; route: RouteInput }) => send(...way.edits(route)),
    onSuccess: (_, { way, route }) => showToast({ message: way.toast(route.name) }),
  });
  const submit = (way: WayToSave) =>
    form.handleSubmit((route) => mutate({ way, route }, { onSuccess: () => way.onSaved(route) }));
  const wasTaken = (way: WayToSave) => variables?.way.label === way.label;
  const actionFor = (way: WayToSave) => ({
    label: way.label,
    busy: isPending && wasTaken(way),
    disabled: isPending && !wasTaken(way),
    onPress: submit(way),
  });

  const footer = (
    <ActionBar
      error={error}
      main={actionFor(main)}
      other={other && actionFor(other)}
      onRetry={submit(other && wasTaken(other) ? other : main)}
    />
  );
  return (
    <Screen title={title} locked={isPending} footer={footer}>
      {children}
    </Screen>
  );
}
