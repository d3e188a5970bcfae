import { useMemo, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GradeBadge } from '@/components/shared/GradeBadge';
import { FormField } from '@/components/ui/Field';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import { Segments } from '@/components/ui/Segments';
import { BOULDER_SYSTEMS, labelAt, readGrade, ROUTE_SYSTEMS, SYSTEM_NAMES } from '@/domain/grades';
import type { Guide } from '@/domain/guide';
import { kindOf, type RouteType, TYPE_NAMES } from '@/domain/routes';
import { joinFacts } from '@/lib/format';
import { useGradeSystems } from '@/store/standing';
import { PlaceSheet } from '../components/PlaceSheet';
import { sectorPlaces } from '../places';
import { FigureFields } from './FigureFields';
import type { RouteForm } from './useRouteForm';

const EXAMPLE_INDEX = 13;

function GradeField({ form: { control }, type }: Pick<RouteForm, 'form'> & { type: RouteType }) {
  const kind = kindOf(type);
  const preferred = useGradeSystems()[kind];
  const grade = readGrade(useWatch({ control, name: 'grade' }), kind);
  const systems = kind === 'boulder' ? BOULDER_SYSTEMS : ROUTE_SYSTEMS;
  return (
    <FormField
      control={control}
      name="grade"
      label="Grade"
      placeholder={`Like ${labelAt(EXAMPLE_INDEX, preferred)}`}
      autoCapitalize="none"
      autoCorrect={false}
      hint={
        grade
          ? `Reads as ${joinFacts(...systems.map((system) => labelAt(grade.index, system)))}`
          : `A ${systems.map((system) => SYSTEM_NAMES[system]).join(' or ')} grade.`
      }
      after={
        grade && (
          <View aria-hidden style={styles.badge}>
            <GradeBadge graded={{ type, gradeIndex: grade.index, gradeLabel: grade.label }} />
          </View>
        )
      }
    />
  );
}

function SectorField({ guide, sectorId, setSectorId }: RouteForm & { guide: Guide }) {
  const places = useMemo(() => sectorPlaces(guide), [guide]);
  const [choosing, setChoosing] = useState(false);
  const place = places.find(({ id }) => id === sectorId);

  function choose() {
    Keyboard.dismiss();
    setChoosing(true);
  }

  return (
    <>
      <RowGroup>
        <GroupRow
          icon="location"
          title={place?.name ?? 'Choose a wall'}
          detail={guide.crag.name === place?.name ? undefined : guide.crag.name}
          onPress={place && places.length === 1 ? undefined : choose}
        />
      </RowGroup>
      {choosing && (
        <PlaceSheet
          title="Where is it?"
          places={places}
          chosenId={sectorId}
          onChoose={setSectorId}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function RouteFields({ autoFocus, ...editing }: RouteForm & { guide: Guide; autoFocus?: boolean }) {
  const { form, units } = editing;
  const { control } = form;
  const { value: type, onChange: setType } = useController({
    control,
    name: 'type',
    rules: { deps: 'grade' },
  }).field;

  return (
    <>
      <SectorField {...editing} />
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('grade')}
      />
      <Segments<RouteType> label="Type" options={TYPE_NAMES} value={type} onChange={setType} />
      <GradeField form={form} type={type} />
      <FigureFields form={form} units={units} type={type} />
      <FormField
        control={control}
        name="description"
        label="Description"
        placeholder="The start, the line and the way down"
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { marginRight: 2 },
});
