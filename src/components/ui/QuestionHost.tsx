import { Modal, ScrollView, View } from 'react-native';
import { SPACE, themedStyles } from '@/lib/theme';
import { useQuestion } from '@/store/question';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './Stack';
import { Txt } from './Txt';

/** Draws the dialog of `ask`, above screens and sheets. */
export function QuestionHost() {
  const styles = useStyles();
  const { open } = useQuestion();
  if (!open) return null;
  const { title, message, yes, no = 'Cancel', destructive, answer } = open;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim} />
      <ScrollView contentContainerStyle={styles.centre}>
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <Txt role="heading" variant="title" numberOfLines={4}>
            {title}
          </Txt>
          <Txt color="muted">{message}</Txt>
          <Row wrap style={styles.buttons}>
            <Button label={no} onPress={() => answer(false)} style={styles.button} />
            <Button
              variant={destructive ? 'danger' : 'solid'}
              label={yes}
              onPress={() => answer(true)}
              style={styles.button}
            />
          </Row>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, opacity: 0.5, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.gutter },
  dialog: { width: '100%', maxWidth: 346, padding: SPACE.section, borderRadius: 24 },
  buttons: { marginTop: 10 },
  button: { flexGrow: 1, minHeight: 48 },
}));
