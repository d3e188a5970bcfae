import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { useMoves } from '@/components/art/climber';
import { useLeaveGuard } from '@/components/shared/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Column, Row } from '@/components/ui/Stack';
import { Pinned } from '@/components/ui/Txt';
import { wornIn } from '@/domain/gear';
import { type Look, pleasantLook } from '@/domain/look';
import { appearanceSchema } from '@/domain/people';
import { RADIUS, SPACE } from '@/lib/theme';
import { useIsProfileKnown, useStanding } from '@/store/standing';
import { showFailure } from '@/store/toast';
import { CharacterSkeleton } from './components/CharacterSkeleton';
import { Stage } from './components/Stage';
import { Swatches } from './components/Swatches';
import { useChangeAppearance } from './useChangeAppearance';

const TITLE = 'Edit look';
const formSchema = appearanceSchema.omit({ equipped: true });

const PAGE_NAMES = { body: 'Body', hair: 'Hair', face: 'Face', clothes: 'Clothes', name: 'Name' };
type EditorPage = keyof typeof PAGE_NAMES;

const TRAITS: Record<EditorPage, (keyof Look)[]> = {
  body: ['bodyStyle', 'skin'],
  hair: ['hairStyle', 'hairColor'],
  face: ['glasses', 'beard'],
  clothes: ['top', 'trousers'],
  name: [],
};

function LookEditor() {
  const navigation = useNavigation();
  const character = useStanding((standing) => standing.character);
  const moves = useMoves(true);
  const [page, setPage] = useState<EditorPage>('body');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    values: { displayName: character.displayName, look: character.look },
    resetOptions: { keepDirtyValues: true },
  });
  const { value: look, onChange: setLook } = useController({ control, name: 'look' }).field;
  const leave = useLeaveGuard(formState.isDirty);
  const saving = useMutation({
    mutationFn: useChangeAppearance(),
    onSuccess: () => leave(),
    onError: showFailure,
  });
  const save = handleSubmit(
    (changes) => saving.mutate(changes),
    () => setPage('name'),
  );

  const inTheWay = page === 'hair' ? wornIn(character.equipped, 'helmet') : undefined;
  return (
    <Screen
      title={TITLE}
      scroll={false}
      actions={
        <RoundButton icon="shuffle" label="Shuffle" onPress={() => setLook(pleasantLook(Math.random))} />
      }
      footer={
        <Row align="stretch">
          <Button label="Cancel" style={styles.cancel} onPress={() => navigation.goBack()} />
          <Button
            variant="main"
            label="Save"
            busy={saving.isPending}
            style={styles.save}
            onPress={() => save()}
          />
        </Row>
      }
    >
      <Stage
        look={look}
        equipped={character.equipped.filter((id) => id !== inTheWay?.id)}
        level={character.level}
        moves={moves}
        headroom={4}
        crop={20}
        style={styles.preview}
      />
      <Column gap={0} style={styles.choices}>
        <Column style={styles.pages}>
          <Pinned as="header">
            <Segments<EditorPage>
              label="What to change"
              options={PAGE_NAMES}
              value={page}
              onChange={setPage}
            />
          </Pinned>
        </Column>
        <ScrollView key={page} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.traits}>
          {TRAITS[page].map((trait) => (
            <Swatches key={trait} trait={trait} look={look} onChange={setLook} />
          ))}
          {page === 'name' && (
            <FormField
              control={control}
              name="displayName"
              label="Display name"
              hint="Other climbers see it beside your avatar."
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="done"
            />
          )}
        </ScrollView>
      </Column>
    </Screen>
  );
}

/** A look made before the user's own has arrived would replace one that they have not seen. */
export function LookEditorScreen(_: StaticScreenProps<undefined>) {
  if (useIsProfileKnown()) return <LookEditor />;
  return (
    <Screen title={TITLE}>
      <CharacterSkeleton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 5, marginHorizontal: SPACE.gutter, borderRadius: RADIUS.card },
  // When the keyboard opens, the preview gives up its room first.
  choices: { flexGrow: 2, flexShrink: 1, flexBasis: 240 },
  pages: { paddingHorizontal: SPACE.gutter, paddingTop: 12 },
  traits: { gap: 14, paddingHorizontal: SPACE.gutter, paddingVertical: 14 },
  cancel: { flexGrow: 1, borderRadius: RADIUS.pill },
  save: { flexGrow: 3 },
});
