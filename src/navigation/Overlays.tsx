import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactNode, use } from 'react';
import { Layer } from '@/components/ui/Layers';
import { QuestionHost } from '@/components/ui/QuestionHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { RewardHost } from '@/features/character';
import { LogSheetHost } from '@/features/logbook';
import { OfflineHost } from '@/features/offline';
import { AlertsHost, usePushFarewell } from '@/features/settings';
import { useAnswersAtHand } from '@/services/answers/hooks';
import { AccountContext, useAccount } from '@/services/context';
import { useSyncing } from '@/store/session';

function WhileSignedIn() {
  const isLaunched = useSyncing(useAccount());
  useAnswersAtHand();
  return (
    <>
      <LogSheetHost />
      <OfflineHost />
      {isLaunched && <AlertsHost />}
      <RewardHost />
    </>
  );
}

/** What runs behind every screen, and what is drawn above them. */
export function Overlays({ children }: { children: ReactNode }) {
  usePushFarewell();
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
