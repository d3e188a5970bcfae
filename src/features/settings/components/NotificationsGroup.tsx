import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { RowGroup, SwitchRow } from '@/components/ui/RowGroup';
import { Column } from '@/components/ui/Stack';
import { useAccount, useServices } from '@/services/context';
import { useChoice } from '@/store/choice';
import { useStanding } from '@/store/standing';
import { registerPhone } from '../push/api';
import { PUSH_CHOICE } from '../push/choice';
import { usePreferenceEditing } from '../usePreferenceEditing';

export function NotificationsGroup() {
  const phone = useServices();
  const { server } = useAccount();
  const [, prefer] = usePreferenceEditing();
  // As stored, so that no news gets past a switch that shows off.
  const preferences = useStanding((standing) => standing.preferences);
  const [{ enabled, tokenId }, choose] = useChoice(PUSH_CHOICE);
  const permission = useMutation({
    mutationFn: () => server.request(() => registerPhone(phone)),
    onSuccess: (token) => token && choose({ enabled: true, tokenId: tokenId ?? randomUUID() }),
  });
  return (
    <Column>
      <RowGroup title="Notifications">
        <SwitchRow
          icon="person-add-outline"
          title="Join requests"
          detail="New ones, and yours approved"
          value={preferences.notifyJoinRequests}
          onChange={(notifyJoinRequests) => prefer({ notifyJoinRequests })}
        />
        <SwitchRow
          icon="checkmark-done-outline"
          title="Route decisions"
          detail="New routes, and yours reviewed"
          value={preferences.notifyRouteDecisions}
          onChange={(notifyRouteDecisions) => prefer({ notifyRouteDecisions })}
        />
        <SwitchRow
          icon="people-outline"
          title="Crew sends"
          detail="When a crew mate tops out"
          value={preferences.notifyCrewSends}
          onChange={(notifyCrewSends) => prefer({ notifyCrewSends })}
        />
        <SwitchRow
          icon="notifications-outline"
          title="Push notifications"
          detail="Allow them on this phone"
          value={enabled || permission.isPending}
          disabled={permission.isPending}
          onChange={(on) => (on ? permission.mutate() : choose({ enabled: false, tokenId }))}
        />
      </RowGroup>
      <FailureBanner error={permission.error} onRetry={permission.mutate} />
      {permission.data === null && (
        <Column role="alert">
          <Banner
            tone="warning"
            icon="notifications-off-outline"
            message="Notifications are off for Cragling in your phone’s settings."
            action={{ label: 'Open', onPress: () => void openSettings().catch(noop) }}
          />
        </Column>
      )}
    </Column>
  );
}
