import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** A 131-byte ticket payload is a version 8 symbol at error correction M. */
const MODULE_COUNT = 49;
const QUIET_ZONE_MODULE_COUNT = 4;

interface TicketQrCodeProps {
  payload: string;
  /** The width in points, quiet zone included. */
  size: number;
}

export const TicketQrCode = memo(({payload, size}: TicketQrCodeProps) => {
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.qrCode')}>
      <QRCode
        value={payload}
        size={size}
        ecl="M"
        quietZone={(size / MODULE_COUNT) * QUIET_ZONE_MODULE_COUNT}
      />
    </View>
  );
});
