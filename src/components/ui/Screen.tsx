import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, SPACE, themedStyles } from '@/lib/theme';
import { Footer, useFooterHeight } from './Footer';
import { useFieldInView } from './keyboard';
import { Locked } from './Locked';
import { RoundButton, type RoundButtonProps } from './RoundButton';
import { Row } from './Stack';
import { Pinned, Txt } from './Txt';

export function BackButton({ variant }: Pick<RoundButtonProps, 'variant'>) {
  const navigation = useNavigation();
  return (
    <RoundButton variant={variant} icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
  );
}

function Scrolling({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const { content, onFrameLayout } = useFieldInView(scroller);
  return (
    <ScrollView
      ref={scroller}
      // A hardware keyboard can then scroll a page that has no control in it.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      onLayout={onFrameLayout}
    >
      <View ref={content} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

function ScreenFooter({ children }: { children: ReactNode }) {
  const [, measure] = useFooterHeight(useIsFocused());
  return (
    <Footer style={useStyles().footer} onLayout={measure}>
      {children}
    </Footer>
  );
}

interface ScreenProps {
  /** Without a title there is no header, and the content runs under the status bar. */
  title?: string;
  /** A tab has a hero title and no Back, and the tab bar already clears the home bar. */
  tab?: boolean;
  actions?: ReactNode;
  /** Stays low and above the keyboard: the place for the main action. */
  footer?: ReactNode;
  /** Off when the content is a list of its own, which then also sets its own gutter. */
  scroll?: boolean;
  /** Its form is being saved. */
  locked?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, keyboard and scrolling. */
export function Screen({
  title,
  tab,
  actions,
  footer,
  scroll = true,
  locked = false,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, !tab && { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <Pinned as="header">
            <Row style={[styles.header, { marginTop: insets.top }]}>
              {!tab && <BackButton />}
              <Txt
                role="heading"
                variant={tab ? 'hero' : 'title'}
                numberOfLines={tab ? 1 : 2}
                style={[styles.fill, !tab && styles.afterBack]}
              >
                {title}
              </Txt>
              {actions}
            </Row>
          </Pinned>
        )}
        <Locked value={locked}>
          {scroll ? <Scrolling>{children}</Scrolling> : <View style={styles.fill}>{children}</View>}
        </Locked>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: SPACE.gutter, paddingTop: 12, paddingBottom: 10 },
  afterBack: { marginLeft: 4 },
  content: {
    flexGrow: 1,
    gap: SPACE.section,
    paddingHorizontal: SPACE.gutter,
    paddingTop: 4,
    paddingBottom: SPACE.section,
  },
  footer: { paddingBottom: 14 },
}));
