import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, themedStyles } from '@/lib/theme';
import { PageName } from '../ui/PageName';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** Below the status bar, which the picture also runs under. */
export const COVER_HEIGHT = 236;
export const COVER_BADGE_SIZE = 96;
const OVERLAP = 22;

interface CoverHeadingProps {
  cover: ReactNode;
  /** Overlaps the cover's lower edge. */
  badge: ReactNode;
  /** Pills beside the badge. */
  status: ReactNode;
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The top of a crew's or a challenge's page. */
export function CoverHeading({ cover, badge, status, title, subtitle, children }: CoverHeadingProps) {
  const styles = useStyles();
  return (
    <View>
      <View style={{ height: useSafeAreaInsets().top + COVER_HEIGHT + OVERLAP }}>{cover}</View>
      <Column gap={12} style={styles.page}>
        <Column gap={2}>
          <Row align="flex-start">
            <View style={styles.badge}>{badge}</View>
            <Row fill wrap gap={6} justify="flex-end" style={styles.status}>
              {status}
            </Row>
          </Row>
          <PageName name={title} />
          <Txt color="muted">{subtitle}</Txt>
        </Column>
        {children}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    marginTop: -OVERLAP,
    paddingHorizontal: SPACE.gutter,
    borderTopLeftRadius: OVERLAP,
    borderTopRightRadius: OVERLAP,
    backgroundColor: colors.page,
  },
  badge: { marginTop: -COVER_BADGE_SIZE / 2 + 4, marginLeft: -6, marginBottom: 4 },
  status: { paddingTop: 16 },
}));
