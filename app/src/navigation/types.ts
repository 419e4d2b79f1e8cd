import type { DeckCard, Want } from '@fairsies/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Deck: undefined;
  MyItems: { postedItemId?: string } | undefined;
  NewListing: undefined;
  Matches: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  ProfileSetup: undefined;
  Suspended: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ItemDetail: { card: DeckCard } | { want: Want };
  Wants: undefined;
  EditItem: { itemId: string };
  Chat: { matchId: string };
  EditProfile: undefined;
  BlockedMembers: undefined;
  Moderation: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

// React Navigation types useNavigation() through this declaration.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
