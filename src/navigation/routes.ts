import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EditorSession } from '@silkfold/core/editor/editorSession';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';

export type TabParams = {
  Collection: undefined;
  Statistics: undefined;
  Account: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `completedAction` lets the locked state confirm what has just happened to the scarf. */
  ScarfDetail: { scarfId: string; completedAction?: 'saved' | 'restored' };
  /** `entry` is a snapshot, so that the form stays open when a sync locks or deletes the scarf. */
  ScarfEditor: { entry?: ScarfEntry; restoredSession?: EditorSession } | undefined;
  PhotoViewer: { scarfId: string; photoIndex: number };
  Lookbook: { scarfId: string } | undefined;
  CodeEntry: undefined;
  /** After a purchase, Premium continues to `nextRoute`, or else goes back. */
  Premium: { nextRoute: 'Export' } | undefined;
  Export: undefined;
  Import: undefined;
  RecentlyDeleted: undefined;
  About: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends RootStackParams {}
  }
}
