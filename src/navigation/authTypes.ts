import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {School} from '../domain/models';

/** The screens that every navigator with a school directory registers. */
export type DirectoryParamList = {
  SchoolNotice: {school: School};
};

export type AuthParamList = DirectoryParamList & {
  Directory: undefined;
  SignInEmail: {school: School};
  /** resendAt is in Unix milliseconds. */
  SignInCode: {school: School; email: string; resendAt: number};
};

export type AuthScreenProps<Name extends keyof AuthParamList> =
  NativeStackScreenProps<AuthParamList, Name>;
