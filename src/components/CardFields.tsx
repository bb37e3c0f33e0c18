import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {
  detectCardType,
  formatCardExpiry,
  formatCardNumber,
  formatSecurityCode,
  getSecurityCodeLength,
  isCardNumberComplete,
  parseCardExpiry,
  type CardText,
} from '../domain/card';
import {useLayoutSize} from '../hooks/app/useLayoutSize';
import {joinDetails} from '../i18n/labels';
import {Chip} from './Chip';
import {TextField} from './TextField';

/** In a narrower field, an icon and a brand chip would hide digits. */
const MIN_DECORATED_WIDTH = 330;
const BRAND_LABELS: Record<string, string> = {'american-express': 'Amex'};

interface CardFieldsProps {
  isDisabled: boolean;
  /** False for a buyer's card, which the clerk's phone must not offer to save. */
  hasAutofill: boolean;
}

/**
 * The card inputs of the enclosing FormProvider, whose values hold a CardText
 * under `card`. Focus advances when a field is complete.
 */
export function CardFields({isDisabled, hasAutofill}: CardFieldsProps) {
  const {t} = useTranslation();
  const {control, setFocus} = useFormContext<{card: CardText}>();
  const numberText = useWatch({control, name: 'card.number'});
  const cardType = detectCardType(numberText);
  const brand = cardType && (BRAND_LABELS[cardType.type] ?? cardType.niceType);
  const {size, onLayout} = useLayoutSize();
  const {fontScale} = useWindowDimensions();
  const isNarrow =
    size !== undefined && size.width / fontScale < MIN_DECORATED_WIDTH;
  const sharedProps = {
    control,
    inputMode: 'numeric',
    autoCorrect: false,
    readOnly: isDisabled,
  } as const;

  return (
    <View onLayout={onLayout}>
      <TextField
        {...sharedProps}
        name="card.number"
        label={joinDetails(t('payments.card.number'), isNarrow ? brand : null)}
        placeholder={t('payments.card.numberPlaceholder')}
        icon={isNarrow ? undefined : 'card'}
        autoComplete={hasAutofill ? 'cc-number' : 'off'}
        formatText={formatCardNumber}
        onChangeText={text => {
          if (isCardNumberComplete(text)) {
            setFocus('card.expiry');
          }
        }}
        trailing={brand !== null && !isNarrow && <Chip label={brand} />}
      />
      <View className="flex-row gap-3">
        <TextField
          {...sharedProps}
          name="card.expiry"
          label={t('payments.card.expiry')}
          placeholder={t('payments.card.expiryPlaceholder')}
          autoComplete={hasAutofill ? 'cc-exp' : 'off'}
          formatText={formatCardExpiry}
          onChangeText={text => {
            if (parseCardExpiry(text)) {
              setFocus('card.securityCode');
            }
          }}
          className="flex-1"
        />
        <TextField
          {...sharedProps}
          name="card.securityCode"
          label={t('payments.card.securityCode')}
          placeholder={t('payments.card.securityCodePlaceholder', {
            digitCount: getSecurityCodeLength(numberText),
          })}
          autoComplete={hasAutofill ? 'cc-csc' : 'off'}
          secureTextEntry
          formatText={formatSecurityCode}
          className="flex-1"
        />
      </View>
    </View>
  );
}
