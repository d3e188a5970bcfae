import { View } from 'react-native';
import { useTheme } from '@/lib/theme';

/** Parts the rows of a card. */
export function Hairline({ indent = 0 }: { indent?: number }) {
  return <View style={{ height: 1, marginLeft: indent, backgroundColor: useTheme().colors.inset }} />;
}
