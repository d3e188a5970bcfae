import type { IconName } from '@/components/ui/Icon';
import { STYLE_NAMES } from '@/domain/ascents';
import { formatDay, joinFacts } from '@/lib/format';
import type { Change } from '@/services/outbox/changes';

export function describeChange(change: Change): { icon: IconName; title: string; detail: string } {
  switch (change.kind) {
    case 'putAscent': {
      const { routeName, style, date, cragName } = change.ascent;
      return {
        icon: 'checkmark',
        title: routeName,
        detail: joinFacts(STYLE_NAMES[style], formatDay(date), cragName),
      };
    }
    case 'deleteAscent':
      return { icon: 'trash-outline', title: change.ascent.routeName, detail: 'Ascent deleted' };
    case 'setSaved':
      return change.saved
        ? { icon: 'bookmark', title: change.name, detail: 'Added to Saved' }
        : { icon: 'bookmark-outline', title: change.name, detail: 'Removed from Saved' };
    case 'setAppearance':
      return {
        icon: 'shirt-outline',
        title: 'Your character',
        detail: change.changes.equipped ? 'Gear changed' : 'Name or look changed',
      };
    case 'setPreferences':
      return { icon: 'options-outline', title: 'Your settings', detail: 'Preference changed' };
  }
}
