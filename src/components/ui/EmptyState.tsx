import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { failureOf } from '@/services/failure';
import { Vignette, type VignetteName } from '../art/Vignette';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Txt, useIsCramped } from './Txt';

/** Off where the drawing would push the words out of sight. */
export const RoomForDrawing = createContext(true);

interface EmptyStateProps {
  drawing: VignetteName;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ drawing, title, message, children }: EmptyStateProps) {
  const roomy = use(RoomForDrawing);
  return (
    <Column align="center" style={[styles.frame, !roomy && styles.tight]}>
      {roomy && <Vignette name={drawing} />}
      <Txt variant="section" centred style={!useIsCramped() && styles.title}>
        {title}
      </Txt>
      {message && (
        <Txt color="muted" centred>
          {message}
        </Txt>
      )}
      {children && (
        <Row wrap justify="center" style={styles.actions}>
          {children}
        </Row>
      )}
    </Column>
  );
}

interface FailureStateProps extends Partial<Pick<EmptyStateProps, 'title' | 'children'>> {
  error: unknown;
  onRetry(): void;
}

/** In place of content that could not be loaded. */
export function FailureState({ error, onRetry, title, children }: FailureStateProps) {
  const { temporary, message } = failureOf(error);
  return (
    <EmptyState
      drawing={temporary ? 'offline' : 'rockfall'}
      title={title ?? (temporary ? 'No connection' : 'That didn’t work')}
      message={message}
    >
      <Button variant="solid" icon="refresh" label="Retry" onPress={() => onRetry()} />
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  // Alone on a tall screen, it rests a little above the middle.
  frame: {
    flexGrow: 0.6,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320,
    paddingVertical: 24,
    paddingHorizontal: 8,
  },
  tight: { paddingVertical: 4 },
  title: { paddingHorizontal: 28 },
  actions: { alignSelf: 'stretch', marginTop: 8 },
});
