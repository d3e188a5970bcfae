import { capitalize } from 'es-toolkit/string';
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

function TraitPicture({ trait, look }: Pick<Props, 'trait' | 'look'>) {
  if (trait === 'bodyStyle') return <ClothesPicture look={look} focus={trait} size={BUILD_SIZE} />;
  if (trait === 'top' || trait === 'trousers')
    return <ClothesPicture look={look} focus={trait} size={SIZE} />;
  return <ClimberHead look={look} equipped={[]} size={SIZE} />;
}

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
  return (
    <Labelled label={name === TRAIT_NAMES[trait] ? `${name} · ${look[trait]}` : name}>
      <Row wrap gap={0} role="radiogroup" aria-label={name} style={styles.options}>
        {options.map((option) => {
          const pictured = { ...look, [trait]: option };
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
                onChange(pictured);
              }}
            >
              <View style={styles.picture}>
                <TraitPicture trait={trait} look={pictured} />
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
  picture: { borderRadius: RADIUS.card, overflow: 'hidden' },
}));
