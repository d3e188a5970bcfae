import { GroupRow } from '@/components/ui/RowGroup';
import { formatSize } from '@/lib/bytes';
import { formatRadius, joinFacts } from '@/lib/format';
import { buzz } from '@/lib/haptics';
import { type MapDownload, PACK_RADIUS_KM } from '@/services/map/downloads';
import type { PackedCrag } from '@/services/map/port';
import { ask } from '@/store/question';
import { useIsOffline } from '@/store/connection';
import { useUnits } from '@/store/standing';
import { showToast } from '@/store/toast';
import { DownloadRow } from '../DownloadRow';
import { useMapDownloads } from './useMapDownloads';

const LOOKS = {
  downloading: { icon: 'download-outline', headline: 'Downloading the map' },
  stopped: { icon: 'pause-circle-outline', headline: 'The download stopped' },
  kept: { icon: 'checkmark-circle', headline: 'Map on this phone' },
} as const;

const useReach = () => `${formatRadius(PACK_RADIUS_KM, useUnits())} around the crag`;

interface MapDownloadRowProps {
  map: MapDownload;
  /** Without one, its state is the title. */
  title?: string;
  onRetry?: () => void;
}

export function MapDownloadRow({
  map: { id, status, bytes, fraction },
  title,
  onRetry,
}: MapDownloadRowProps) {
  const { remove } = useMapDownloads();
  const { icon, headline } = LOOKS[status];
  const size = formatSize(bytes);
  const details = {
    downloading: `${size} so far`,
    stopped: joinFacts(size, 'unfinished'),
    kept: joinFacts(size, useReach()),
  };

  async function discard() {
    const message = 'You will need a connection to see it again.';
    const question = { title: 'Delete this map?', message, yes: 'Delete', destructive: true };
    if (status === 'kept' && !(await ask(question))) return;
    await remove(id).then(buzz.deletion, () =>
      showToast({ message: 'The map could not be deleted.', tone: 'problem' }),
    );
  }

  return (
    <DownloadRow
      icon={icon}
      title={title ?? headline}
      detail={details[status]}
      progress={status === 'downloading' ? { label: 'Map download', fraction } : null}
      removal={
        status === 'downloading' ? 'Cancel the download' : `Delete the map${title ? ` of ${title}` : ''}`
      }
      onRetry={status === 'stopped' ? onRetry : undefined}
      onRemove={discard}
    />
  );
}

/** Offers the map around a crag for download, and then shows how that is going. */
export function MapPackRow({ crag }: { crag: PackedCrag }) {
  const { maps, isKnown, start } = useMapDownloads();
  const reach = useReach();
  // Starting again gives up the tiles that have arrived.
  const retry = useIsOffline() ? undefined : () => start(crag);
  const map = maps.find(({ id }) => id === crag.id);
  return map ? (
    <MapDownloadRow map={map} onRetry={retry} />
  ) : (
    <GroupRow
      icon="download-outline"
      title="Download the map"
      detail={`${reach}, for when there is no signal`}
      onPress={isKnown ? () => start(crag) : undefined}
    />
  );
}
