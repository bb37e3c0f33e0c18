import {PastReceiptScreen} from '../screens/payments/PastReceiptScreen';
import {PayInstallmentScreen} from '../screens/payments/PayInstallmentScreen';
import {PaymentReceiptScreen} from '../screens/payments/PaymentReceiptScreen';
import {PlanDetailScreen} from '../screens/payments/PlanDetailScreen';
import {MainStack} from './MainStack';
import {sheetOptions} from './screenOptions';

export type PaymentParamList = {
  PlanDetail: {planId: string};
  PayInstallment: {planId: string};
  /** The receipt of the payment that has just succeeded. */
  PaymentReceipt: undefined;
  PastReceipt: {planId: string; installmentId: string};
};

export const paymentScreens = (
  <MainStack.Group>
    <MainStack.Screen name="PlanDetail" component={PlanDetailScreen} />
    <MainStack.Screen
      name="PayInstallment"
      component={PayInstallmentScreen}
      options={sheetOptions}
    />
    <MainStack.Screen
      name="PaymentReceipt"
      component={PaymentReceiptScreen}
      options={{presentation: 'card', animation: 'fade'}}
    />
    <MainStack.Screen name="PastReceipt" component={PastReceiptScreen} />
  </MainStack.Group>
);
