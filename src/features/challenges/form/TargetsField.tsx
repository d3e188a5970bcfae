import { xorBy } from 'es-toolkit/array';
import { useDeferredValue, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { GradeBadge } from '@/components/shared/GradeBadge';
import { NameResults } from '@/components/shared/NameResults';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError, SearchField } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { type RouteStamp, TYPE_NAMES } from '@/domain/routes';
import { countOf, joinFacts } from '@/lib/format';
import { buzz } from '@/lib/haptics';
import { TARGET } from '@/lib/theme';
import { MOST_CHOICES, useRouteChoices } from './useRouteChoices';

function RouteWords({ route }: { route: RouteStamp }) {
  return (
    <>
      <GradeBadge graded={route} />
      <Column fill gap={0}>
        <Txt variant="strong" numberOfLines={2}>
          {route.routeName}
        </Txt>
        <Txt variant="small" numberOfLines={1}>
          {joinFacts(TYPE_NAMES[route.routeType], route.cragName)}
        </Txt>
      </Column>
    </>
  );
}

interface Targets {
  picked: RouteStamp[];
  onToggle(route: RouteStamp): void;
}

function RouteChoices({ picked, onToggle }: Targets) {
  const [text, setText] = useState('');
  const { routes, ...search } = useRouteChoices(useDeferredValue(text));
  // A sheet is as tall as its content, and must not jump with each keystroke.
  const minHeight = useWindowDimensions().height;
  return (
    <Column gap={14} style={{ minHeight }}>
      <SearchField
        label="Search routes"
        placeholder="Route or crag name"
        value={text}
        onChangeText={setText}
      />
      <NameResults
        search={search}
        heading={text.trim() ? 'Matching routes' : 'Near you'}
        empty={
          <EmptyState
            drawing="search"
            title="No routes found"
            message="Search for any route or crag by its name."
          />
        }
      >
        {routes.map((route) => {
          const checked = picked.some(({ routeId }) => routeId === route.routeId);
          return (
            <Tappable
              key={route.routeId}
              role="checkbox"
              aria-checked={checked}
              onPress={() => onToggle(route)}
            >
              <Row gap={12} style={{ minHeight: TARGET + 4 }}>
                <RouteWords route={route} />
                <Icon
                  name={checked ? 'checkmark-circle' : 'ellipse-outline'}
                  size={26}
                  color={checked ? 'accent' : 'outline'}
                />
              </Row>
            </Tappable>
          );
        })}
      </NameResults>
      {routes.length === MOST_CHOICES && (
        <Txt variant="small" centred>
          Type a route’s name to find others.
        </Txt>
      )}
    </Column>
  );
}

interface TargetsFieldProps {
  value: RouteStamp[];
  error?: string;
  onChange(routes: RouteStamp[]): void;
}

export function TargetsField({ value, error, onChange }: TargetsFieldProps) {
  const [picking, setPicking] = useState(false);
  const close = () => setPicking(false);
  function toggle(route: RouteStamp) {
    buzz.selection();
    onChange(xorBy(value, [route], ({ routeId }) => routeId));
  }
  return (
    <Column gap={6}>
      <Txt variant="label">{joinFacts('Target routes', value.length > 0 && String(value.length))}</Txt>
      <Button icon="add" label="Pick routes" onPress={() => setPicking(true)} />
      <FieldError message={error} />
      {value.map((route) => (
        <Card key={route.routeId} testID="target">
          <Row gap={12}>
            <RouteWords route={route} />
            <RoundButton
              variant="soft"
              icon="remove"
              label={`Remove ${route.routeName}`}
              onPress={() => toggle(route)}
            />
          </Row>
        </Card>
      ))}
      {picking && (
        <Sheet
          title="Pick routes"
          onClose={close}
          footer={
            <Button variant="main" label="Done" figure={countOf(value.length, 'route')} onPress={close} />
          }
        >
          <RouteChoices picked={value} onToggle={toggle} />
        </Sheet>
      )}
    </Column>
  );
}
