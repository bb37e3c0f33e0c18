import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {PaymentParamList} from './paymentScreens';
import type {ProfileParamList} from './profileScreens';
import type {TicketParamList} from './ticketScreens';

export type TabParamList = {
  Tickets: undefined;
  Schedule: undefined;
  Payments: undefined;
  Profile: undefined;
};

export type MainParamList = TicketParamList &
  PaymentParamList &
  ProfileParamList & {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    Scanner: undefined;
    BoxOffice: undefined;
  };

export type MainScreenProps<Name extends keyof MainParamList> =
  NativeStackScreenProps<MainParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainParamList {}
  }
}
