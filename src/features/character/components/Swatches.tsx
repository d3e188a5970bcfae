import { capitalize } from 'es-toolkit/string';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { ClimberHead, ClothesPicture } from '@/components/art/climber';
import { Labelled } from '@/components/ui/Field';
import { Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { type Look, lookSchema } from '@/domain/look';
import { buzz } from '@/lib/haptics';
import { RADIUS, themedStyles } from '@/lib/theme';

const SIZE = 57;
const BUILD_SIZE = 84;

const TRAIT_NAMES: Record<keyof Look, string> = {
  bodyStyle: 'Build',
  skin: 'Skin tone',
  hairStyle: 'Hair style',
  hairColor: 'Hair colour',
  glasses: 'Glasses',
  beard: 'Beard',
  top: 'Top',
  trousers: 'Trousers',
};

interface TraitPictureProps extends Pick<Props, 'trait' | 'look'> {
  option: string;
  size: number;
}

const TraitPicture = memo(function TraitPicture({ trait, look, option, size }: TraitPictureProps) {
  const pictured = { ...look, [trait]: option };
  return trait === 'bodyStyle' || trait === 'top' || trait === 'trousers' ? (
    <ClothesPicture look={pictured} focus={trait} size={size} />
  ) : (
    <ClimberHead look={pictured} equipped={[]} size={size} />
  );
});

interface Props {
  trait: keyof Look;
  look: Look;
  onChange(look: Look): void;
}

/** Each option of one trait, pictured on the look as it stands. */
export function Swatches({ trait, look, onChange }: Props) {
  const styles = useStyles();
  const name = trait === 'hairColor' && look.hairStyle === 'headscarf' ? 'Scarf colour' : TRAIT_NAMES[trait];
  const { options } = lookSchema.shape[trait];
  const size = trait === 'bodyStyle' ? BUILD_SIZE : SIZE;
  // A dozen portraits follow a frame behind the figure.
  const drawnLook = useDeferredValue<Look | null>(look, null);
  return (
    <Labelled label={name === TRAIT_NAMES[trait] ? `${name} · ${look[trait]}` : name}>
      <Row wrap gap={0} role="radiogroup" aria-label={name} style={styles.options}>
        {options.map((option) => {
          const chosen = option === look[trait];
          return (
            <Tappable
              key={option}
              role="radio"
              aria-label={capitalize(option)}
              aria-checked={chosen}
              style={[styles.swatch, chosen && styles.chosen]}
              onPress={() => {
                buzz.selection();
                onChange({ ...look, [trait]: option });
              }}
            >
              <View style={[styles.picture, { width: size, height: size }]}>
                {drawnLook && <TraitPicture trait={trait} look={drawnLook} option={option} size={size} />}
              </View>
            </Tappable>
          );
        })}
      </Row>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  options: { marginHorizontal: -4 },
  swatch: { padding: 2, borderWidth: 2, borderRadius: RADIUS.card + 4, borderColor: colors.clear },
  chosen: { borderColor: colors.accent },
  picture: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.inset },
}));
