import { setStringAsync } from 'expo-clipboard';
import { Share, StyleSheet } from 'react-native';
import { RADIUS } from '@/lib/theme';
import { showToast } from '@/store/toast';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

interface InviteActionsProps {
  /** What `copied` is called. */
  noun: 'code' | 'link';
  copied: string;
  /** For the system's share sheet. */
  message: string;
}

const complain = (message: string) => () => showToast({ message, tone: 'problem' });

export function InviteActions({ noun, copied, message }: InviteActionsProps) {
  const copy = () =>
    setStringAsync(copied).then(
      () => showToast({ message: `Copied the ${noun}` }),
      complain(`The ${noun} couldn’t be copied.`),
    );
  const share = () =>
    Share.share({ message }).catch(complain(`That wasn’t shared. Copy the ${noun} instead.`));
  return (
    <Row wrap align="stretch">
      <Button icon="copy-outline" label={`Copy ${noun}`} style={styles.half} onPress={copy} />
      <Button variant="main" icon="share-outline" label="Share" style={styles.half} onPress={share} />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, borderRadius: RADIUS.pill } });
