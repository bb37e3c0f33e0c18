import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Plan} from '../../domain/plans';
import {usePlans} from './usePlans';

/** The plan that a screen shows. The screen closes if a sync removes the plan. */
export function usePlan(planId: string): Plan | undefined {
  const navigation = useNavigation();
  const plan = usePlans().data?.find(({id}) => id === planId);
  const isMissing = plan === undefined;
  useEffect(() => {
    if (isMissing) {
      navigation.goBack();
    }
  }, [isMissing, navigation]);
  return plan;
}
