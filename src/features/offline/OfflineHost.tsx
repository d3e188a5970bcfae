import { useEffect } from 'react';
import { closeQueueSheet, useQueueSheet } from '@/store/outbox';
import { useQuestion } from '@/store/question';
import { hideToast, useToast } from '@/store/toast';
import { QueueSheet } from './components/QueueSheet';
import { useRefusalToasts } from './useRefusalToasts';

/** Nothing that could act for one user stays on screen for the next. */
function closeOverlays() {
  closeQueueSheet();
  useQuestion.getState().open?.answer(false);
  if (useToast.getState().toast?.action) hideToast();
}

/** Mounted while a user is signed in. */
export function OfflineHost() {
  useRefusalToasts();
  useEffect(() => {
    hideToast();
    return closeOverlays;
  }, []);
  return useQueueSheet().open && <QueueSheet />;
}
