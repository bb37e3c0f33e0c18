import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import {useState} from 'react';
import type {Cart} from '../domain/cart';
import type {SchoolEvent} from '../domain/models';
import type {Sale} from '../domain/sale';
import {useSaleAttempt} from '../hooks/boxOffice/useSaleAttempt';
import {SaleDraftContext} from '../hooks/boxOffice/useSaleDraft';
import {CartScreen} from '../screens/boxOffice/CartScreen';
import {CheckoutScreen} from '../screens/boxOffice/CheckoutScreen';
import {EventPickerScreen} from '../screens/boxOffice/EventPickerScreen';
import {SaleOutcomeScreen} from '../screens/boxOffice/SaleOutcomeScreen';
import {SoldTicketsScreen} from '../screens/boxOffice/SoldTicketsScreen';
import {createSaleDraftStore} from '../store/saleDraftStore';
import {stackOptions} from './screenOptions';

type BoxOfficeParamList = {
  EventPicker: undefined;
  Cart: {event: SchoolEvent};
  /** cart has the prices that the buyer was quoted. */
  Checkout: {event: SchoolEvent; cart: Cart};
  SaleOutcome: undefined;
  SoldTickets: {sale: Sale};
};

export type BoxOfficeScreenProps<Name extends keyof BoxOfficeParamList> =
  NativeStackScreenProps<BoxOfficeParamList, Name>;

const Stack = createNativeStackNavigator<BoxOfficeParamList>();

/** Opens on the last sale if the clerk has not yet seen how it ended. */
export function BoxOfficeNavigator() {
  const [draftStore] = useState(createSaleDraftStore);
  const {attempt, isLoaded} = useSaleAttempt();
  if (!isLoaded) {
    return null;
  }
  return (
    <SaleDraftContext value={draftStore}>
      <Stack.Navigator
        initialRouteName={attempt ? 'SaleOutcome' : 'EventPicker'}
        screenOptions={stackOptions}>
        <Stack.Screen name="EventPicker" component={EventPickerScreen} />
        <Stack.Screen name="Cart" component={CartScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="SaleOutcome" component={SaleOutcomeScreen} />
        <Stack.Screen name="SoldTickets" component={SoldTicketsScreen} />
      </Stack.Navigator>
    </SaleDraftContext>
  );
}
