import { CragDetailsScreen } from './crag/CragDetailsScreen';
import { NewCragScreen } from './crag/NewCragScreen';
import { ManageCragScreen } from './guidebook/ManageCragScreen';
import { ManageWallScreen } from './guidebook/ManageWallScreen';
import { RouteInboxScreen } from './inbox/RouteInboxScreen';
import { NoticeFormScreen } from './notices/NoticeFormScreen';
import { NoticesScreen } from './notices/NoticesScreen';
import { RouteFormScreen } from './route/RouteFormScreen';

export const editorScreens = {
  NewCrag: NewCragScreen,
  ManageCrag: { screen: ManageCragScreen, linking: 'crag/:cragId/manage' },
  CragDetails: { screen: CragDetailsScreen, linking: 'crag/:cragId/details' },
  ManageWall: { screen: ManageWallScreen, linking: 'crag/:cragId/manage/:wallId' },
  RouteForm: { screen: RouteFormScreen, linking: 'crag/:cragId/route-form' },
  RouteInbox: { screen: RouteInboxScreen, linking: 'crag/:cragId/inbox' },
  CragNotices: { screen: NoticesScreen, linking: 'crag/:cragId/notices' },
  NoticeForm: { screen: NoticeFormScreen, linking: 'crag/:cragId/notice-form' },
};
