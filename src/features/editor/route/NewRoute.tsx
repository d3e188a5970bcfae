import { useMutation } from '@tanstack/react-query';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import type { Guide } from '@/domain/guide';
import type { RouteInput } from '@/domain/routes';
import { useAccount } from '@/services/context';
import { showToast } from '@/store/toast';
import { useCragEdits } from '../api';
import { ActionBar } from '../components/ActionBar';
import { RouteFields } from './RouteFields';
import { type RouteStart, useRouteForm } from './useRouteForm';

interface NewRouteProps {
  guide: Guide;
  start: RouteStart;
  onAnother(kept: Omit<RouteStart, 'id'>): void;
}

/** A steward's route enters the guide at once. Anyone else's is a suggestion. */
export function NewRoute({ guide, start, onAnother }: NewRouteProps) {
  const isSteward = guide.crag.stewardIds.includes(useAccount().userId);
  const send = useCragEdits(guide.crag.id);
  const editing = useRouteForm(start);
  const { form, sectorId, correctionsFor, leave } = editing;

  const saving = useMutation({
    mutationFn: ({ route }: { route: RouteInput; another: boolean }) =>
      send({ action: 'addRoute', routeId: start.id, sectorId, route }, ...correctionsFor(route)),
  });
  const submit = (another: boolean) =>
    form.handleSubmit((route) =>
      saving.mutate(
        { route, another },
        {
          onSuccess() {
            showToast({ message: isSteward ? `Added ${route.name}` : `Sent ${route.name} to the stewards` });
            if (another) onAnother({ sectorId, type: route.type });
            else leave();
          },
        },
      ),
    );
  const action = (label: string, another: boolean) => ({
    label,
    busy: saving.isPending && saving.variables.another === another,
    disabled: saving.isPending && saving.variables.another !== another,
    onPress: submit(another),
  });

  const verb = isSteward ? 'Save' : 'Send';
  return (
    <Screen
      title={isSteward ? 'Add route' : 'Suggest a route'}
      footer={
        <ActionBar
          error={saving.error}
          onRetry={submit(saving.variables?.another ?? false)}
          other={action(`${verb} and add another`, true)}
          main={action(verb, false)}
        />
      }
    >
      {!isSteward && (
        <Banner
          tone="accent"
          icon="hourglass-outline"
          message={`${guide.crag.stewardIds.length > 0 ? 'It stays pending until a steward approves it' : 'This crag has no steward yet, so it stays pending'}. You can log it right away.`}
        />
      )}
      <RouteFields {...editing} guide={guide} autoFocus />
    </Screen>
  );
}
