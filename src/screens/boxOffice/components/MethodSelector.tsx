import {clsx} from 'clsx';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import type {CheckoutText} from '../../../hooks/boxOffice/useCheckoutForm';

const METHODS = ['card', 'cash'] as const;

export function MethodSelector({isDisabled}: {isDisabled: boolean}) {
  const {t} = useTranslation();
  const {control} = useFormContext<CheckoutText>();
  const {field} = useController({control, name: 'method'});
  return (
    <View
      role="radiogroup"
      aria-label={t('boxOffice.checkout.method')}
      className="mb-3.5 mt-1 flex-row rounded-full bg-surface-muted p-1">
      {METHODS.map(method => {
        const isSelected = method === field.value;
        const color = isSelected ? 'inverse' : 'muted';
        return (
          <Touchable
            key={method}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => field.onChange(method)}
            className={clsx(
              'min-h-11 flex-1 flex-row items-center justify-center gap-2 rounded-full',
              isSelected ? 'bg-foreground' : 'bg-transparent',
            )}>
            <Icon name={method} color={color} />
            <AppText weight="semibold" color={color}>
              {t(`boxOffice.methods.${method}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
