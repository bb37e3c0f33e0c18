import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useExpiredSessionNotice} from '../hooks/auth/useExpiredSessionNotice';
import {CodeScreen} from '../screens/auth/CodeScreen';
import {EmailScreen} from '../screens/auth/EmailScreen';
import {DirectoryScreen} from '../screens/directory/DirectoryScreen';
import {SchoolNoticeSheet} from '../screens/directory/SchoolNoticeSheet';
import type {AuthParamList} from './authTypes';
import {sheetOptions, stackOptions} from './screenOptions';

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator() {
  useExpiredSessionNotice();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Directory" component={DirectoryScreen} />
      <Stack.Screen name="SignInEmail" component={EmailScreen} />
      <Stack.Screen name="SignInCode" component={CodeScreen} />
      <Stack.Screen
        name="SchoolNotice"
        component={SchoolNoticeSheet}
        options={sheetOptions}
      />
    </Stack.Navigator>
  );
}
