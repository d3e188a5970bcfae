import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '@/lib/theme';
import { type Graded, useGradeLabel } from '@/store/standing';
import { Txt } from '../ui/Txt';

export function GradeBadge({ graded }: { graded: Graded }) {
  const label = useGradeLabel(graded);
  const { fill, text } = useTheme().gradeTint(graded.gradeIndex);
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Txt variant="mono" style={{ color: text, fontSize: label.length > 3 ? 12 : 15 }}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 46,
    minHeight: 42,
    paddingHorizontal: 5,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
