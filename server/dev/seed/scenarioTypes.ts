// The response of POST /dev/scenarios. This file imports nothing, so that the
// app's end-to-end tests can use it without the server's packages.

export interface ScenarioSchool {
  id: string;
  name: string;
  city: string;
  state: string;
  logoUrl: string | null;
  lat: number;
  lng: number;
  active: boolean;
  timezone: string;
  mascot: string | null;
  color: string | null;
}

export interface ScenarioLogin {
  token: string;
  user: {
    id: string;
    email: string;
    schoolId: string;
    roles: ('fan' | 'gate' | 'boxoffice')[];
    pushEnabled: boolean;
    createdAt: string;
  };
}

export interface ScenarioTicket {
  id: string;
  number: string;
  eventId: string;
  qrPayload: string;
}

type LoginName = 'fan' | 'gate' | 'boxOffice' | 'staff' | 'otherStaff';

type EventName =
  | 'seasonOpener'
  | 'lastHomeGame'
  | 'awayGame'
  | 'nextGame'
  | 'postponedGame'
  | 'cancelledGame'
  | 'secondGame'
  | 'thirdGame'
  | 'awaySoccerGame'
  | 'seasonFinale'
  | 'basketballOpener'
  | 'secondBasketballGame'
  | 'otherSchoolGame';

type TicketTypeName =
  | 'adult'
  | 'student'
  | 'tailgate'
  | 'soldOut'
  | 'oneLeft'
  | 'footballSeason'
  | 'basketballSeason'
  | 'postponedAdult'
  | 'secondGameAdult'
  | 'secondGameStudent'
  | 'thirdGameAdult'
  | 'seasonFinaleAdult'
  | 'basketballAdult'
  | 'otherSchoolAdult';

type TicketName =
  | 'seasonPass'
  | 'single'
  | 'tailgate'
  | 'secondGamePass'
  | 'used'
  | 'voided'
  | 'transferredOut'
  | 'postponed'
  | 'paymentDue'
  | 'otherSchool'
  | 'crowdValid'
  | 'crowdUsed'
  | 'crowdVoided';

export interface Scenario {
  school: ScenarioSchool;
  otherSchool: ScenarioSchool;
  logins: Record<LoginName, ScenarioLogin>;
  eventIds: Record<EventName, string>;
  ticketTypeIds: Record<TicketTypeName, string>;
  planIds: Record<'active' | 'pastDue', string | null>;
  tickets: Record<TicketName, ScenarioTicket>;
}
