import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/ui/Banner';
import type { Review } from '../useRoutePage';

interface ReviewBannerProps {
  cragId: string;
  review: Review;
  isSteward: boolean;
}

/** Says why a route is not in the guide. */
export function ReviewBanner({ cragId, review: { status, rejectionReason }, isSteward }: ReviewBannerProps) {
  const navigation = useNavigation();
  const openInbox = () => navigation.navigate('RouteInbox', { cragId }, { pop: true });
  switch (status) {
    case 'published':
      return null;
    case 'pending':
      return (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          title="Pending"
          message="Only its author and the stewards see this route until it is approved."
          action={isSteward ? { label: 'Review', onPress: openInbox } : undefined}
        />
      );
    case 'rejected':
      return (
        <Banner tone="danger" icon="close-circle-outline" title="Rejected" message={rejectionReason ?? ''} />
      );
    case 'archived':
      return (
        <Banner
          icon="archive-outline"
          title="Removed from the guide"
          message="Its ascents stay in everyone’s logbooks."
        />
      );
  }
}
