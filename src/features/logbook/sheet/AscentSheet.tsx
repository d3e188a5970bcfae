import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { GradeBadge } from '@/components/shared/GradeBadge';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError, FormField } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Txt, useIsCramped } from '@/components/ui/Txt';
import { TYPE_NAMES } from '@/domain/routes';
import { xpFor } from '@/domain/xp';
import { joinFacts } from '@/lib/format';
import { closeLogSheet, type LogRequest } from '@/store/logSheet';
import { askToDiscard } from '@/store/question';
import { useDrafts } from '../useDrafts';
import { historyLine, signedXp } from '../wording';
import { AttemptsLine } from './AttemptsLine';
import { DateLine } from './DateLine';
import { FeltGradeLine } from './FeltGradeLine';
import { RatingLine } from './RatingLine';
import { StyleChoice } from './StyleChoice';
import { useAscentForm } from './useAscentForm';

export function AscentSheet({ route, ascent }: LogRequest) {
  const navigation = useNavigation();
  const { form, stamp, others, isLogged, failure, save, remove } = useAscentForm({ route, ascent });
  const { control, formState } = form;
  const xp = xpFor(stamp.gradeIndex, useWatch({ control, name: 'style' }));
  const draft = useDrafts().find(({ change }) => change.ascent.id === ascent?.id);
  // The few taps of a new log are not worth a question. Its notes are.
  const dirty = ascent ? formState.isDirty : Boolean(formState.dirtyFields.notes);
  // With large text, the field that holds up a save may have scrolled out of sight.
  const cramped = useIsCramped();
  const [firstError] = Object.values(formState.errors);

  async function viewRoute() {
    if (dirty && !(await askToDiscard())) return;
    closeLogSheet();
    navigation.navigate('Route', { cragId: stamp.cragId, routeId: stamp.routeId });
  }

  return (
    <Sheet
      title={ascent ? 'Edit ascent' : 'Log ascent'}
      dirty={dirty}
      onClose={closeLogSheet}
      heading={
        <Row gap={12}>
          <GradeBadge graded={stamp} />
          <Column fill gap={0}>
            <Txt role="heading" variant="section" numberOfLines={2}>
              {stamp.routeName}
            </Txt>
            <Txt variant="small" numberOfLines={2}>
              {(!isLogged && historyLine(others)) || joinFacts(TYPE_NAMES[stamp.routeType], stamp.cragName)}
            </Txt>
          </Column>
        </Row>
      }
      footer={
        <>
          <FailureBanner error={failure} />
          {cramped && formState.isSubmitted && <FieldError message={firstError?.message} />}
          <Button variant="main" label="Save ascent" figure={signedXp(xp)} onPress={save} />
        </>
      }
    >
      {draft && (
        <Banner tone="warning" icon="alert-circle-outline" title="Not saved" message={draft.refusal} />
      )}
      <Column gap={0}>
        <StyleChoice control={control} />
        <DateLine control={control} />
        <AttemptsLine control={control} />
        <FeltGradeLine control={control} route={stamp} />
        <RatingLine control={control} />
      </Column>
      <FormField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Only you can see these"
        multiline
      />
      {isLogged && (
        <Row wrap>
          <Button label="View route" onPress={viewRoute} style={styles.half} />
          <Button
            variant="danger"
            icon="trash-outline"
            label="Delete ascent"
            onPress={remove}
            style={styles.half}
          />
        </Row>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
