import { Banner } from '@/components/ui/Banner';
import type { Guide } from '@/domain/guide';
import { useAccount } from '@/services/context';
import { RouteFields } from './RouteFields';
import { SavingScreen, type WayToSave } from './SavingScreen';
import { type RouteStart, useRouteForm } from './useRouteForm';

interface NewRouteProps {
  guide: Guide;
  start: RouteStart;
  onAnother(kept: Omit<RouteStart, 'id'>): void;
}

/** A steward's route enters the guide at once. Anyone else's is a suggestion. */
export function NewRoute({ guide, start, onAnother }: NewRouteProps) {
  const isSteward = guide.crag.stewardIds.includes(useAccount().userId);
  const editing = useRouteForm(start);
  const { form, sectorId, correctionsFor, leave } = editing;

  const save: WayToSave = {
    label: isSteward ? 'Save' : 'Send',
    edits: (route) => [{ action: 'addRoute', routeId: start.id, sectorId, route }, ...correctionsFor(route)],
    toast: (name) => (isSteward ? `Added ${name}` : `${name} is pending approval`),
    onSaved: () => leave(),
  };
  const saveAndGoOn: WayToSave = {
    ...save,
    label: `${save.label} and add another`,
    onSaved: ({ type }) => onAnother({ sectorId, type }),
  };

  return (
    <SavingScreen
      title={isSteward ? 'Add route' : 'Suggest a route'}
      cragId={guide.crag.id}
      form={form}
      main={save}
      other={saveAndGoOn}
    >
      {!isSteward && (
        <Banner
          tone="accent"
          icon="hourglass-outline"
          message={`${guide.crag.stewardIds.length > 0 ? 'It stays pending until a steward approves it' : 'This crag has no steward yet, so it stays pending'}. You can log it right away.`}
        />
      )}
      <RouteFields {...editing} guide={guide} autoFocus />
    </SavingScreen>
  );
}
