import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { stepFeltGrade } from '@/domain/feltGrade';
import { labelAt } from '@/domain/grades';
import { kindOf, type RouteStamp } from '@/domain/routes';
import { TARGET } from '@/lib/theme';
import { useGradeLabel, useGradeSystems } from '@/store/standing';
import { BetweenSteps, FieldLine, type InAscentForm } from './FieldLine';

function verdictOf(felt: number | null, graded: number) {
  if (felt === null) return 'No opinion';
  return felt === graded ? 'Spot on' : felt < graded ? 'Soft' : 'Stiff';
}

export function FeltGradeLine({ control, route }: InAscentForm & { route: RouteStamp }) {
  const { value, onChange } = useController({ control, name: 'feltGradeIndex' }).field;
  const system = useGradeSystems()[kindOf(route.routeType)];
  const routeLabel = useGradeLabel(route);
  const index = value ?? route.gradeIndex;
  const label = index === route.gradeIndex ? routeLabel : labelAt(index, system);
  return (
    <FieldLine label="Felt like" detail={verdictOf(value, route.gradeIndex)}>
      <BetweenSteps
        down={{
          label: 'Felt easier',
          icon: 'remove',
          to: stepFeltGrade(index, -1, route.gradeIndex, system),
        }}
        up={{ label: 'Felt harder', icon: 'add', to: stepFeltGrade(index, 1, route.gradeIndex, system) }}
        onStep={onChange}
      >
        <Tappable
          aria-label={value === null ? `Agree with ${label}` : `Felt like ${label}. Clear`}
          onPress={() => onChange(value === null ? route.gradeIndex : null)}
          style={styles.target}
        >
          <Txt variant="figure" color={value === null ? 'muted' : 'text'} centred style={styles.grade}>
            {label}
          </Txt>
        </Tappable>
      </BetweenSteps>
    </FieldLine>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, justifyContent: 'center' },
  grade: { fontSize: 20 },
});
