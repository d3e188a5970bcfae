import { memo, useDeferredValue, useState } from 'react';
import { BareRow } from '@/components/shared/BareRow';
import { NamePicker } from '@/components/shared/NamePicker';
import { StampWords } from '@/components/shared/StampWords';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import type { RouteStamp } from '@/domain/routes';
import { countOf } from '@/lib/format';
import { buzz } from '@/lib/haptics';
import { MOST_CHOICES, useRouteChoices } from './useRouteChoices';

interface Picking {
  picked: RouteStamp[];
  onToggle(route: RouteStamp): void;
}

type RouteChoiceProps = Pick<Picking, 'onToggle'> & { route: RouteStamp; checked: boolean };

const RouteChoice = memo(function RouteChoice({ route, checked, onToggle }: RouteChoiceProps) {
  function toggle() {
    buzz.selection();
    onToggle(route);
  }
  return (
    <BareRow role="checkbox" aria-checked={checked} onPress={toggle}>
      <StampWords
        route={route}
        end={
          <Icon
            name={checked ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={checked ? 'accent' : 'outline'}
          />
        }
      />
    </BareRow>
  );
});

function RouteChoices({ picked, onToggle }: Picking) {
  const [text, setText] = useState('');
  const { routes, ...search } = useRouteChoices(useDeferredValue(text));
  const end = routes.length === MOST_CHOICES && (
    <Txt variant="small" centred>
      Type a route’s name to find others.
    </Txt>
  );
  return (
    <NamePicker of="routes" text={text} onChangeText={setText} search={search} end={end}>
      {routes.map((route) => (
        <RouteChoice
          key={route.routeId}
          route={route}
          checked={picked.some(({ routeId }) => routeId === route.routeId)}
          onToggle={onToggle}
        />
      ))}
    </NamePicker>
  );
}

export function RoutePicker({ onClose, ...picking }: Picking & { onClose(): void }) {
  const figure = countOf(picking.picked.length, 'route');
  return (
    <Sheet
      title="Pick routes"
      onClose={onClose}
      footer={<Button variant="main" label="Done" figure={figure} onPress={onClose} />}
    >
      <RouteChoices {...picking} />
    </Sheet>
  );
}
