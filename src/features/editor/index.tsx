import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/Screen';
import type { Point } from '@/domain/geo';
function NewCragScreen(_: StaticScreenProps<{ at?: Point } | undefined>) {
  return <Screen title="Add crag">{null}</Screen>;
}
function ManageCragScreen(_: StaticScreenProps<{ cragId: string }>) {
  return <Screen title="Manage">{null}</Screen>;
}
function InboxScreen(_: StaticScreenProps<{ cragId: string }>) {
  return <Screen title="Inbox">{null}</Screen>;
}
function RouteFormScreen(_: StaticScreenProps<{ cragId: string; sectorId?: string; routeId?: string }>) {
  return <Screen title="Add route">{null}</Screen>;
}
export const editorScreens = {
  NewCrag: NewCragScreen,
  ManageCrag: ManageCragScreen,
  RouteInbox: InboxScreen,
  RouteForm: RouteFormScreen,
};
