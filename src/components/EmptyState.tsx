import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center px-3 py-6">
      {illustration}
      <AppText role="heading" variant="heading" className="mt-5 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="mt-2 text-center">
        {message}
      </AppText>
      {action && <Button variant="surface" className="mt-5" {...action} />}
    </View>
  );
}
