import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {TopBar} from '../../../components/TopBar';
import type {SchoolEvent} from '../../../domain/models';
import {useSession} from '../../../hooks/session/useSession';
import {formatGate} from '../../../i18n/labels';
import {formatEventName} from '../scannerLabels';

interface PreparationLayoutProps {
  event: SchoolEvent;
  gate: string;
  /** Set after a failure. */
  retry?: {onPress: () => void; isLoading: boolean};
  children: ReactNode;
}

/** The frame of the states between setup and the camera. */
export function PreparationLayout({
  event,
  gate,
  retry,
  children,
}: PreparationLayoutProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen
      glow={useSession().school}
      header={
        <TopBar title={formatGate(gate)} subtitle={formatEventName(event)} />
      }
      footer={
        <>
          {retry && (
            <Button label={t('common.retry')} icon="refresh" {...retry} />
          )}
          <Button
            variant="surface"
            label={t(retry ? 'scanner.download.otherGame' : 'common.cancel')}
            onPress={() => navigation.goBack()}
          />
        </>
      }>
      {children}
    </ScrollScreen>
  );
}
