import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { areaIdsAround, type Point, pointSchema } from '@/domain/geo';
import { LOOKALIKE_KM, lookalikesOf } from '@/domain/lookalikes';
import type { Account } from '@/services/account/account';
import { useAccount } from '@/services/context';
import { showToast } from '@/store/toast';
import { ActionBar } from '../components/ActionBar';
import type { CragValues } from '../forms';
import { CragFields } from './CragFields';
import { Lookalikes } from './Lookalikes';
import { useCragForm } from './useCragForm';

async function findLookalikes(catalogue: Account['catalogue'], { name, position }: CragValues) {
  const areaIds = areaIdsAround(position, LOOKALIKE_KM);
  await catalogue.loadAreas(areaIds);
  const crags = areaIds.flatMap((id) => catalogue.state.getState().areas.get(id)?.crags ?? []);
  return lookalikesOf(name, position, crags);
}

export function NewCragScreen({ route }: StaticScreenProps<{ at?: Point } | undefined>) {
  // A link can hold anything.
  const at = pointSchema.safeParse(route.params?.at).data;
  const navigation = useNavigation();
  const { catalogue } = useAccount();
  const [cragId] = useState(randomUUID);
  const editing = useCragForm(cragId, { at });
  const { form, photo, saving, leave } = editing;
  const [doubted, setDoubted] = useState<CragValues | null>(null);

  const firstFix = useRef<Promise<void>>(null);
  const locate = editing.locating.mutateAsync;
  const isPlaced = at !== undefined;
  useEffect(() => {
    if (!isPlaced) firstFix.current = locate({ asked: false }).catch(noop);
  }, [isPlaced, locate]);

  // The form waits underneath, in case that is another crag after all.
  function open(lookalikeId: string) {
    setDoubted(null);
    navigation.navigate('Crag', { cragId: lookalikeId });
  }

  function add(values: CragValues) {
    setDoubted(null);
    saving.mutate(values, {
      onSuccess() {
        showToast({ message: `Added ${values.name}` });
        leave(() => navigation.dispatch(StackActions.replace('Crag', { cragId })));
      },
    });
  }

  const checking = useMutation({
    async mutationFn() {
      if (form.getValues('position') === '') await firstFix.current;
      let values: CragValues | undefined;
      await form.handleSubmit((valid) => (values = valid))();
      const found = values && saving.isIdle ? await findLookalikes(catalogue, values) : [];
      return { values, isDoubted: found.length > 0 };
    },
  });
  const submit = () =>
    checking.mutate(undefined, {
      onSuccess: ({ values, isDoubted }) => values && (isDoubted ? setDoubted(values) : add(values)),
    });

  const busy = checking.isPending || saving.isPending;
  return (
    <Screen
      title="Add crag"
      // Until the values have been read, a position can still be typed in place of a slow fix.
      locked={form.formState.isSubmitSuccessful && busy}
      footer={
        <ActionBar
          error={checking.error ?? photo.unresolved(saving.error)}
          main={{ label: 'Save crag', busy, onPress: submit }}
        />
      }
    >
      <Txt color="muted">A name and a position are enough. You become its steward.</Txt>
      <CragFields {...editing} underName={saving.isIdle && <Lookalikes form={form} onOpen={open} />} />
      {doubted && (
        <Sheet title="Is it already here?" onClose={() => setDoubted(null)}>
          <Txt color="muted">One page for a crag keeps its routes, ticks and reports together.</Txt>
          <Lookalikes form={form} onOpen={open} />
          <Button label="Mine is another crag" onPress={() => add(doubted)} />
        </Sheet>
      )}
    </Screen>
  );
}
