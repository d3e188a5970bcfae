import type { StaticScreenProps } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { ChallengeMedallion } from '@/components/art/Badges';
import { GatheringScenery } from '@/components/art/GatheringScenery';
import { InviteActions } from '@/components/shared/InviteActions';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Pinned, Txt } from '@/components/ui/Txt';
import type { ChallengeDoc } from '@/domain/documents';
import { countOf, joinWholeFacts } from '@/lib/format';
import { RADIUS, SPACE, THEMES } from '@/lib/theme';
import { WithChallenge } from './components/WithChallenge';
import { inviteLinkFor } from './inviteLink';
import { datesInWords } from './words';

/** Scanners want dark on light with a clear margin, whatever the theme. */
const { card: PAPER, text: PRINT } = THEMES.light.colors;
const QUIET_ZONE = 24;
const LARGEST_QR = 250;
/** On a shorter phone the artwork would push the code out of sight. */
const HEIGHT_FOR_COVER = 800;

function InvitationCard({ challenge }: { challenge: ChallengeDoc }) {
  const { id, title, code, entrantCount } = challenge;
  const link = inviteLinkFor(code);
  const { width, height } = useWindowDimensions();
  const withCover = height >= HEIGHT_FOR_COVER;
  const room = width - 2 * (SPACE.gutter + SPACE.cardPad + QUIET_ZONE);
  return (
    <Screen
      title="Invitation"
      footer={
        <InviteActions
          noun="code"
          copied={code}
          message={`Join “${title}” on Cragling with the code ${code}: ${link}`}
        />
      }
    >
      <Card gap={0} style={styles.card}>
        {withCover && (
          <View style={styles.cover}>
            <GatheringScenery of="challenge" seed={id} />
            <ChallengeMedallion seed={id} size={88} />
          </View>
        )}
        <Column align="center" gap={2} style={styles.body}>
          <Pinned as="header">
            <Txt variant="title" centred numberOfLines={2}>
              {title}
            </Txt>
            <Txt variant="small" centred>
              {joinWholeFacts(datesInWords(challenge), countOf(entrantCount, 'participant'))}
            </Txt>
            <View accessible role="img" aria-label="QR code of the invitation" style={styles.paper}>
              <QRCode value={link} size={Math.min(room, LARGEST_QR)} color={PRINT} backgroundColor={PAPER} />
            </View>
            <Txt variant="label" centred>
              Scan it, or type this code
            </Txt>
          </Pinned>
          <Txt
            selectable
            testID="challenge-code"
            variant="figure"
            maxFontSizeMultiplier={1.2}
            style={styles.code}
          >
            {code}
          </Txt>
        </Column>
      </Card>
    </Screen>
  );
}

export function InvitationScreen({ route }: StaticScreenProps<{ code: string }>) {
  return (
    <WithChallenge code={route.params.code}>
      {({ challenge }) => <InvitationCard challenge={challenge} />}
    </WithChallenge>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  cover: { height: 128, marginBottom: 30, paddingTop: 80, alignItems: 'center' },
  body: { padding: SPACE.cardPad, paddingBottom: 18 },
  paper: { marginVertical: 8, padding: QUIET_ZONE, borderRadius: RADIUS.card, backgroundColor: PAPER },
  code: { fontSize: 32, lineHeight: 40, letterSpacing: 5 },
});
