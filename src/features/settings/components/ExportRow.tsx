import { useMutation } from '@tanstack/react-query';
import { GroupRow } from '@/components/ui/RowGroup';
import { localDay } from '@/domain/days';
import { logbookCsv } from '@/domain/logbookCsv';
import { afterFrame } from '@/lib/afterFrame';
import { countOf } from '@/lib/format';
import { useServices } from '@/services/context';
import { useGradeSystems, useStanding } from '@/store/standing';
import { showToast } from '@/store/toast';

export function ExportRow() {
  const { shareFile } = useServices();
  const systems = useGradeSystems();
  const ascents = useStanding((standing) => standing.ascents);
  const loaded = useStanding((standing) => standing.loaded);
  const sharing = useMutation({
    async mutationFn() {
      // A long logbook takes a moment to write out, so the spinner is painted first.
      await afterFrame();
      await shareFile({
        name: `cragling-logbook-${localDay()}.csv`,
        mimeType: 'text/csv',
        text: logbookCsv(ascents, systems),
      });
    },
    onError: () =>
      showToast({
        tone: 'problem',
        message: 'The file couldn’t be shared. Check that this phone has free space.',
      }),
  });
  // Part of a logbook would pass for all of it.
  const obstacle = !loaded
    ? 'Waiting for your logbook to arrive'
    : ascents.length === 0 && 'Nothing logged yet';
  return (
    <GroupRow
      icon="share-outline"
      title="Export logbook"
      detail={obstacle || `${countOf(ascents.length, 'ascent')} as a CSV file`}
      busy={sharing.isPending}
      onPress={obstacle ? undefined : sharing.mutate}
    />
  );
}
