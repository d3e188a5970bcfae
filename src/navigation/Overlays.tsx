import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactNode, use } from 'react';
import { Layer } from '@/components/ui/Layers';
import { QuestionHost } from '@/components/ui/QuestionHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { RewardHost } from '@/features/character';
import { LogSheetHost } from '@/features/logbook';
import { OfflineHost, useKeeping } from '@/features/offline';
import { AlertsHost, usePushFarewell } from '@/features/settings';
import { useSettled } from '@/lib/useSettled';
import { useAnswersAtHand } from '@/services/answers/hooks';
import { AccountContext, useAccount } from '@/services/context';
import { useDiscardRetries } from '@/services/photos/useDiscardRetries';
import { useSyncing } from '@/store/session';

/** The logbook and the first taps go first. */
const CHORES_AFTER_MS = 1000;

function Chores() {
  useKeeping();
  useAnswersAtHand();
  return null;
}

function WhileSignedIn() {
  const isLaunched = useSyncing(useAccount());
  const isAtLeisure = useSettled(isLaunched, CHORES_AFTER_MS);
  return (
    <>
      <LogSheetHost />
      <OfflineHost />
      {isLaunched && <AlertsHost />}
      {isAtLeisure && <Chores />}
      <RewardHost />
    </>
  );
}

/** What runs behind every screen, and what is drawn above them. */
export function Overlays({ children }: { children: ReactNode }) {
  usePushFarewell();
  useDiscardRetries();
  return (
    <>
      <BottomSheetModalProvider>
        <Layer>{children}</Layer>
        {use(AccountContext) && <WhileSignedIn />}
        <ToastHost />
      </BottomSheetModalProvider>
      <QuestionHost />
    </>
  );
}
