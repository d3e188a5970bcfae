import { xor } from 'es-toolkit/array';
import { View } from 'react-native';
import { Chip, ChipLine } from '@/components/ui/Chip';
import { STYLE_NAMES } from '@/domain/ascents';
import { ROUTE_TYPES, TYPE_NAMES } from '@/domain/routes';
import { ASCENT_STYLES } from '@/domain/xp';
import { themedStyles } from '@/lib/theme';
import type { LogbookFilter } from '../useMatchingAscents';

interface LogbookChipsProps {
  filter: LogbookFilter;
  onChange(changes: Partial<LogbookFilter>): void;
}

export function LogbookChips({ filter, onChange }: LogbookChipsProps) {
  return (
    <ChipLine>
      {ROUTE_TYPES.map((type) => (
        <Chip
          key={type}
          label={TYPE_NAMES[type]}
          selected={filter.types.includes(type)}
          onPress={() => onChange({ types: xor(filter.types, [type]) })}
        />
      ))}
      <View style={useStyles().divider} />
      {ASCENT_STYLES.map((style) => (
        <Chip
          key={style}
          label={STYLE_NAMES[style]}
          selected={filter.styles.includes(style)}
          onPress={() => onChange({ styles: xor(filter.styles, [style]) })}
        />
      ))}
    </ChipLine>
  );
}

const useStyles = themedStyles((colors) => ({
  divider: { width: 1, marginVertical: 12, marginHorizontal: 2, backgroundColor: colors.line },
}));
