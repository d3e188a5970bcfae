import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/Screen';
import type { GuideCrag } from '@/domain/guide';
import { showToast } from '@/store/toast';
import { ActionBar } from '../components/ActionBar';
import { CragGate } from '../components/CragGate';
import { CragFields } from './CragFields';
import { useCragForm } from './useCragForm';

const TITLE = 'Crag details';

function CragDetails({ crag }: { crag: GuideCrag }) {
  const editing = useCragForm(crag.id, { crag });
  const { form, photo, saving, leave } = editing;
  const submit = form.handleSubmit((values) =>
    saving.mutate(values, {
      onSuccess() {
        showToast({ message: `Saved ${values.name}` });
        leave();
      },
    }),
  );
  return (
    <Screen
      title={TITLE}
      locked={saving.isPending}
      footer={
        <ActionBar
          error={photo.unresolved(saving.error)}
          main={{ label: 'Save crag', busy: saving.isPending, onPress: submit }}
        />
      }
    >
      <CragFields {...editing} />
    </Screen>
  );
}

export function CragDetailsScreen({ route }: StaticScreenProps<{ cragId: string }>) {
  return (
    <CragGate cragId={route.params.cragId} title={TITLE}>
      {({ crag }) => <CragDetails crag={crag} />}
    </CragGate>
  );
}
