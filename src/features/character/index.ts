import { LookEditorScreen } from './LookEditorScreen';

export { CharacterTab } from './CharacterTab';
export { RewardHost } from './RewardHost';

export const characterScreens = {
  LookEditor: { screen: LookEditorScreen, linking: 'character/look' },
};
