import {useNotificationEffects} from '../hooks/notifications/useNotificationEffects';
import {usePaymentRecovery} from '../hooks/payments/usePaymentRecovery';
import {useScanUpload} from '../hooks/scanner/useScanUpload';
import {useAccountSync} from '../hooks/session/useAccountSync';
import {BoxOfficeNavigator} from './BoxOfficeNavigator';
import {MainStack} from './MainStack';
import {paymentScreens} from './paymentScreens';
import {profileScreens} from './profileScreens';
import {ScannerNavigator} from './ScannerNavigator';
import {stackOptions} from './screenOptions';
import {TabNavigator} from './TabNavigator';
import {ticketScreens} from './ticketScreens';

/** Work that runs for the whole session, whichever screen is open. */
function SessionEffects() {
  useAccountSync();
  useNotificationEffects();
  usePaymentRecovery();
  useScanUpload();
  return null;
}

export function MainNavigator() {
  return (
    <>
      <MainStack.Navigator screenOptions={stackOptions}>
        <MainStack.Screen name="Tabs" component={TabNavigator} />
        <MainStack.Screen name="Scanner" component={ScannerNavigator} />
        <MainStack.Screen name="BoxOffice" component={BoxOfficeNavigator} />
        {ticketScreens}
        {paymentScreens}
        {profileScreens}
      </MainStack.Navigator>
      <SessionEffects />
    </>
  );
}
