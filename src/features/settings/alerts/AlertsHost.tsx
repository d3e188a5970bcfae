import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLogRequest } from '@/store/logSheet';
import { useToast } from '@/store/toast';
import { usePushTokenUpkeep } from '../push/usePushTokenUpkeep';
import { type Destination, type News, storiesOf, type Story } from './news';
import { NewsNote } from './NewsNote';
import { NewsSheet } from './NewsSheet';
import { useNews } from './useNews';

/** Shows join requests, route decisions and crew sends while the app is open: one note, however much waits. */
export function AlertsHost() {
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const open = (destination: Destination) =>
    'path' in destination ? linkTo(destination.path) : navigation.navigate(destination);

  usePushTokenUpkeep();
  const { waiting, finish, putOff } = useNews(open);
  const [listing, setListing] = useState(false);
  // News can wait. A log and its Undo cannot.
  const logging = useLogRequest(({ request }) => request !== null);
  const toasting = useToast(({ toast }) => toast !== null);

  const stories = storiesOf(waiting);
  const [first] = stories;
  if (!first) return null;

  function close(done: News[]) {
    setListing(false);
    finish(done);
  }
  function follow(story: Story) {
    close(story);
    open(story[0].destination);
  }

  if (listing) return <NewsSheet stories={stories} onOpen={follow} onClose={() => close(waiting)} />;
  if (logging || toasting) return null;
  return (
    <NewsNote
      waiting={waiting}
      onOpen={() => (stories.length > 1 ? setListing(true) : follow(first))}
      onDismiss={() => finish(waiting)}
      onTimeUp={() => {
        finish(first);
        putOff();
      }}
    />
  );
}
