import {SchoolNoticeSheet} from '../screens/directory/SchoolNoticeSheet';
import {ChangeSchoolScreen} from '../screens/profile/ChangeSchoolScreen';
import {DeleteAccountSheet} from '../screens/profile/DeleteAccountSheet';
import {SignOutSheet} from '../screens/profile/SignOutSheet';
import {StaffModeScreen} from '../screens/profile/StaffModeScreen';
import type {DirectoryParamList} from './authTypes';
import {MainStack} from './MainStack';
import {sheetOptions} from './screenOptions';

export type ProfileParamList = DirectoryParamList & {
  StaffMode: undefined;
  ChangeSchool: undefined;
  SignOut: undefined;
  DeleteAccount: undefined;
};

export const profileScreens = (
  <MainStack.Group>
    <MainStack.Screen name="StaffMode" component={StaffModeScreen} />
    <MainStack.Screen name="ChangeSchool" component={ChangeSchoolScreen} />
    <MainStack.Group screenOptions={sheetOptions}>
      <MainStack.Screen name="SchoolNotice" component={SchoolNoticeSheet} />
      <MainStack.Screen name="SignOut" component={SignOutSheet} />
      <MainStack.Screen name="DeleteAccount" component={DeleteAccountSheet} />
    </MainStack.Group>
  </MainStack.Group>
);
