import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {SchoolEvent} from '../domain/models';
import {
  GateSessionContext,
  useManifestState,
  useOpenGateSession,
} from '../hooks/scanner/useGateSession';
import {CameraScreen} from '../screens/scanner/CameraScreen';
import {ManifestDownloadScreen} from '../screens/scanner/ManifestDownloadScreen';
import {QueueLoadingScreen} from '../screens/scanner/QueueLoadingScreen';
import {ScannerSetupScreen} from '../screens/scanner/ScannerSetupScreen';
import {TicketLookupSheet} from '../screens/scanner/TicketLookupSheet';
import {sheetOptions, stackOptions} from './screenOptions';

type ScannerParamList = {
  ScannerSetup: undefined;
  /** The event is a copy, so a schedule sync cannot close a working gate. */
  Gate: {event: SchoolEvent; gate: string};
};

type GateParamList = {
  Camera: undefined;
  TicketLookup: undefined;
};

export type ScannerScreenProps<Name extends keyof ScannerParamList> =
  NativeStackScreenProps<ScannerParamList, Name>;

export type GateScreenProps<Name extends keyof GateParamList> =
  NativeStackScreenProps<GateParamList, Name>;

const ScannerStack = createNativeStackNavigator<ScannerParamList>();
const GateStack = createNativeStackNavigator<GateParamList>();

function GateNavigator() {
  const isReady = useManifestState(state => state.phase === 'ready');
  if (!isReady) {
    return <ManifestDownloadScreen />;
  }
  return (
    <GateStack.Navigator screenOptions={stackOptions}>
      <GateStack.Screen name="Camera" component={CameraScreen} />
      <GateStack.Screen
        name="TicketLookup"
        component={TicketLookupSheet}
        options={sheetOptions}
      />
    </GateStack.Navigator>
  );
}

function GateRoute({route}: ScannerScreenProps<'Gate'>) {
  const {event, gate} = route.params;
  const session = useOpenGateSession(event, gate);
  if (!session) {
    return <QueueLoadingScreen event={event} gate={gate} />;
  }
  return (
    <GateSessionContext value={session}>
      <GateNavigator />
    </GateSessionContext>
  );
}

export function ScannerNavigator() {
  return (
    <ScannerStack.Navigator screenOptions={stackOptions}>
      <ScannerStack.Screen name="ScannerSetup" component={ScannerSetupScreen} />
      <ScannerStack.Screen name="Gate" component={GateRoute} />
    </ScannerStack.Navigator>
  );
}
