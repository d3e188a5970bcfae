import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { DMSans_900Black } from '@expo-google-fonts/dm-sans/900Black';
import { FONTS } from '@/lib/theme';

// A phone has these built in, by way of app.json. A browser has to be given them.
const FILES = {
  [FONTS.regular]: DMSans_400Regular,
  [FONTS.medium]: DMSans_500Medium,
  [FONTS.bold]: DMSans_700Bold,
  [FONTS.black]: DMSans_900Black,
  [FONTS.mono]: DMMono_500Medium,
};

for (const [family, file] of Object.entries(FILES)) {
  const face = new FontFace(family, `url("${file}")`);
  document.fonts.add(face);
  void face.load();
}
