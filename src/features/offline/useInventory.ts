import { useQuery } from '@tanstack/react-query';
import { sum, sumBy } from 'es-toolkit/math';
import { useAccount, useServices } from '@/services/context';

export const INVENTORY_KEY = 'inventory';

/** What the device holds for this user, by count and size. */
export function useInventory() {
  const { photoCopies } = useServices();
  const { shelf, keys } = useAccount();
  return useQuery({
    queryKey: [INVENTORY_KEY],
    async queryFn() {
      const photos = await photoCopies.list();
      return {
        crags: (await shelf.keysIn(keys.guides)).length,
        photos: photos.length,
        bytes: {
          crags: sum(await Promise.all([keys.guides, keys.areas, keys.weather].map(shelf.bytesIn))),
          photos: sumBy(photos, ({ bytes }) => bytes),
          logbook: await shelf.bytesIn(keys.logbook),
        },
      };
    },
    gcTime: 0,
  });
}
