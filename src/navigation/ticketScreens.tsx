import type {PassSelection} from '../domain/passes';
import {PastTicketsScreen} from '../screens/tickets/PastTicketsScreen';
import {SchoolTicketsScreen} from '../screens/tickets/SchoolTicketsScreen';
import {TicketDetailScreen} from '../screens/tickets/TicketDetailScreen';
import type {School} from '../domain/models';
import {MainStack} from './MainStack';

export type TicketParamList = {
  TicketDetail: PassSelection;
  SchoolTickets: {school: School};
  PastTickets: undefined;
};

export const ticketScreens = (
  <MainStack.Group>
    <MainStack.Screen
      name="TicketDetail"
      component={TicketDetailScreen}
      // The swipe-back gesture would compete with the carousel.
      options={{animation: 'slide_from_bottom', gestureEnabled: false}}
    />
    <MainStack.Screen name="SchoolTickets" component={SchoolTicketsScreen} />
    <MainStack.Screen name="PastTickets" component={PastTicketsScreen} />
  </MainStack.Group>
);
