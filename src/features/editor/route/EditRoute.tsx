import { StackActions, useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/ui/Banner';
import type { RouteDoc } from '@/domain/documents';
import type { Guide } from '@/domain/guide';
import type { RouteFacts } from '@/domain/routes';
import { useAccount } from '@/services/context';
import { RemoveButton } from '../components/RemoveButton';
import { RouteFields } from './RouteFields';
import { SavingScreen, type WayToSave } from './SavingScreen';
import { useRouteForm } from './useRouteForm';

/** One from the guide is published, and says nothing of it. */
type StoredRoute = RouteFacts & Partial<Pick<RouteDoc, 'status' | 'rejectionReason' | 'createdBy'>>;

/** Edits a published route, or corrects a suggestion as its author or as a steward. */
export function EditRoute({ guide, route }: { guide: Guide; route: StoredRoute }) {
  const { id: routeId, status = 'published' } = route;
  const navigation = useNavigation();
  const { userId } = useAccount();
  const editing = useRouteForm(route);
  const { form, correctionsFor, leave } = editing;

  const isMySuggestion = status !== 'published' && route.createdBy === userId;
  const sendsAgain = isMySuggestion && status === 'rejected';
  const canApprove = status !== 'published' && guide.crag.stewardIds.includes(userId);

  const save: WayToSave = {
    label: sendsAgain ? 'Send again' : 'Save',
    edits: (values) => correctionsFor(values, { always: sendsAgain }),
    toast: (name) => (sendsAgain ? `${name} is pending approval` : `Saved ${name}`),
    onSaved: () => leave(),
  };
  const approve: WayToSave = {
    ...save,
    label: 'Save and approve',
    edits: (values) => [...correctionsFor(values), { action: 'approveRoute', routeId }],
    toast: (name) => `Approved ${name}`,
  };
  const ways = canApprove ? { main: approve, other: save } : { main: save };

  // The route's own page has nothing left to show, so it closes too.
  function closeRemoved() {
    const names = navigation.getState()?.routes.map(({ name }) => name) ?? [];
    const cameFromItsPage = names[names.lastIndexOf('RouteForm') - 1] === 'Route';
    leave(() => navigation.dispatch(StackActions.pop(cameFromItsPage ? 2 : 1)));
  }

  return (
    <SavingScreen
      title={status === 'published' ? 'Edit route' : 'Correct route'}
      cragId={guide.crag.id}
      form={form}
      {...ways}
    >
      {status === 'rejected' && (
        <Banner
          tone="danger"
          icon="close-circle-outline"
          title="Rejected"
          message={route.rejectionReason ?? ''}
        />
      )}
      {status === 'pending' && !canApprove && (
        <Banner
          tone="accent"
          icon="hourglass-outline"
          message="It stays pending until a steward approves it."
        />
      )}
      <RouteFields {...editing} guide={guide} />
      {/* A steward turns a suggestion down in the inbox, where its author is told why. */}
      {(status === 'published' || isMySuggestion) && (
        <RemoveButton
          cragId={guide.crag.id}
          edit={{ action: 'removeRoute', routeId }}
          verb={isMySuggestion ? 'Withdraw' : 'Remove'}
          subject="route"
          name={route.name}
          warning={
            isMySuggestion
              ? 'The stewards will no longer see it. Your ascents of it stay in your logbook.'
              : 'It leaves the guide, with its stars, and this can’t be undone. Ascents stay in everyone’s logbooks.'
          }
          onRemoved={closeRemoved}
        />
      )}
    </SavingScreen>
  );
}
