import { StackActions, type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { openSettings } from 'expo-linking';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Pinned, Txt } from '@/components/ui/Txt';
import { CODE_LENGTH } from '@/domain/codes';
import { buzz } from '@/lib/haptics';
import { themedStyles, useTheme } from '@/lib/theme';
import { useServices } from '@/services/context';
import { CodeForm } from './components/CodeForm';
import { codeInLink } from './inviteLink';

const CORNERS = 'M2 22V12Q2 2 12 2H22M78 2H88Q98 2 98 12V22M98 78V88Q98 98 88 98H78M22 98H12Q2 98 2 88V78';

function Camera({ allowed, onCode }: { allowed: boolean; onCode(code: string): void }) {
  const styles = useStyles();
  const { Viewfinder } = useServices().scanner;
  const focused = useIsFocused();
  const [sawForeign, setSawForeign] = useState(false);
  // The camera reports a code with every frame.
  const latched = useRef(false);

  function onScan(text: string) {
    if (latched.current) return;
    const code = codeInLink(text);
    setSawForeign(!code);
    if (!code) return;
    latched.current = true;
    buzz.selection();
    onCode(code);
  }

  return (
    <Pinned as="footer">
      <View style={styles.window}>
        {allowed && focused && <Viewfinder onScan={onScan} />}
        <View aria-hidden>
          <Svg width={220} height={220} viewBox="0 0 100 100">
            <Path
              d={CORNERS}
              fill="none"
              stroke={useTheme().colors.onNight}
              strokeWidth={2.2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        {sawForeign && (
          <Column role="alert" style={styles.remark}>
            <Banner
              tone="warning"
              icon="help-circle-outline"
              message="That QR code isn’t a challenge invitation."
            />
          </Column>
        )}
      </View>
      <Txt color="muted" centred>
        Point the camera at an organizer’s QR code. You see the challenge before you join.
      </Txt>
    </Pinned>
  );
}

export function ScannerScreen(_: StaticScreenProps<undefined>) {
  const navigation = useNavigation();
  const { scanner } = useServices();
  const [prefersTyping, setPrefersTyping] = useState(false);
  // Never stale: asking again whenever the app comes forward would follow a refusal with a second prompt.
  const permission = useQuery({
    queryKey: ['camera'],
    queryFn: () => scanner.requestPermission(),
    staleTime: Infinity,
    gcTime: 0,
  });
  const denied = permission.isFetched && !permission.data;
  const review = (code: string) => navigation.dispatch(StackActions.replace('Challenge', { code }));

  function backToCamera() {
    setPrefersTyping(false);
    void permission.refetch();
  }

  if (denied || prefersTyping) {
    return (
      <Screen
        title="Enter a code"
        footer={<Button icon="scan" label="Use the camera" onPress={backToCamera} />}
      >
        <CodeForm onFound={review} />
        {denied ? (
          <EmptyState
            drawing="signpost"
            title="Cragling can’t use the camera"
            message="Type the code that is shown below the QR code, or allow the camera."
          >
            <Button
              variant="solid"
              icon="settings-outline"
              label="Open settings"
              onPress={() => openSettings().catch(noop)}
            />
          </EmptyState>
        ) : (
          <EmptyState
            drawing="flag"
            title="Look below the QR code"
            message={`The code has ${CODE_LENGTH} letters and numbers. A pasted link works too.`}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title="Scan to join"
      footer={
        <Button icon="keypad-outline" label="Type the code instead" onPress={() => setPrefersTyping(true)} />
      }
    >
      <Camera allowed={permission.data === true} onCode={review} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  window: {
    flexGrow: 1,
    minHeight: 300,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    overflow: 'hidden',
    backgroundColor: colors.night,
  },
  remark: { position: 'absolute', left: 12, right: 12, bottom: 12 },
}));
