import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useLogRequest } from '@/store/logSheet';
import { useToast } from '@/store/toast';
import type { Destination } from './news';
import { NewsNote } from './NewsNote';
import { useNews } from './useNews';
import { usePushTokenUpkeep } from './usePushTokenUpkeep';

/** Shows join requests, route decisions and crew sends while the app is open. */
export function AlertsHost() {
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const open = (destination: Destination) =>
    'path' in destination ? linkTo(destination.path) : navigation.navigate(destination);

  usePushTokenUpkeep();
  const {
    batch: [news, ...related],
    dismiss,
  } = useNews(open);
  // News can wait. A log and its Undo cannot.
  const logging = useLogRequest(({ request }) => request !== null);
  const toasting = useToast(({ toast }) => toast !== null);
  if (!news || logging || toasting) return null;
  return (
    <NewsNote
      key={news.id}
      news={news}
      moreCount={related.length}
      onDismiss={dismiss}
      onOpen={() => {
        dismiss();
        open(news.destination);
      }}
    />
  );
}
