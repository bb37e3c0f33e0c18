import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {TopBar} from '../../components/TopBar';
import {useBottomPadding} from '../../hooks/app/useBottomPadding';
import {useIsAppActive, usePlatform} from '../../hooks/app/useRuntime';
import {useCameraPermission} from '../../hooks/scanner/useCameraPermission';
import {
  useGateSession,
  useManifestState,
} from '../../hooks/scanner/useGateSession';
import {useScanFeedback} from '../../hooks/scanner/useScanFeedback';
import {formatGate} from '../../i18n/labels';
import type {GateScreenProps} from '../../navigation/ScannerNavigator';
import type {ScanOutcome} from '../../store/scanner/GateScanner';
import {ThemeScope} from '../../theme/ThemeScope';
import {CameraScrim} from './components/CameraScrim';
import {LastScanRow} from './components/LastScanRow';
import {ManifestStatusChip} from './components/ManifestStatusChip';
import {ScanCounters} from './components/ScanCounters';
import {ScannerNotice} from './components/ScannerNotice';
import {VerdictOverlay} from './components/VerdictOverlay';
import {Viewfinder} from './components/Viewfinder';
import {
  describeOutcome,
  formatAnnouncement,
  formatEventName,
} from './scannerLabels';
import {useLabelContext} from './useLabelContext';

export function CameraScreen({navigation}: GateScreenProps<'Camera'>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const {camera, openSettings} = usePlatform();
  const {event, scanner} = useGateSession();
  const labelContext = useLabelContext();
  const permission = useCameraPermission();
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const isForbidden = useManifestState(state => state.failure === 'forbidden');
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  const outcome = useScanFeedback(
    useCallback(
      (newOutcome: ScanOutcome) =>
        formatAnnouncement(describeOutcome(newOutcome, labelContext)),
      [labelContext],
    ),
  );

  function renderNotice() {
    if (isForbidden) {
      return <ScannerNotice failure="forbidden" />;
    }
    if (permission === 'denied') {
      return (
        <ScannerNotice
          failure="cameraDenied"
          action={{
            label: t('common.openSettings'),
            icon: 'settings',
            variant: 'accent',
            onPress: openSettings,
          }}
        />
      );
    }
    if (hasCameraFailed) {
      return (
        <ScannerNotice
          failure="cameraFailed"
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            variant: 'accent',
            onPress: () => setHasCameraFailed(false),
          }}
        />
      );
    }
    return null;
  }

  const notice = renderNotice();
  const hasCamera = permission === 'granted' && !notice;

  return (
    <ThemeScope scheme="dark" className="flex-1 bg-surface">
      {/* Also while the lookup sheet has focus, since this screen shows behind it. */}
      <StatusBar barStyle="light-content" />
      {hasCamera && (
        <>
          <camera.CameraView
            isActive={isAppActive && isFocused}
            isTorchOn={isTorchOn}
            onCodeScanned={text => scanner.handleFrame(text)}
            onTorchDetected={setHasTorch}
            onError={() => setHasCameraFailed(true)}
          />
          <CameraScrim />
        </>
      )}
      <View
        aria-hidden={outcome !== null}
        className="flex-1"
        style={{paddingTop: insets.top}}>
        <TopBar
          title={formatGate(scanner.gate)}
          subtitle={formatEventName(event)}
          backButton={{variant: 'translucent'}}
          trailing={
            hasCamera &&
            hasTorch && (
              <IconButton
                icon="flash"
                variant={isTorchOn ? 'accent' : 'translucent'}
                label={t(
                  `scanner.camera.${isTorchOn ? 'torchOff' : 'torchOn'}`,
                )}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )
          }
        />
        <ManifestStatusChip />
        {notice ? (
          <ScrollView contentContainerClassName="grow px-gutter">
            {notice}
          </ScrollView>
        ) : (
          <Viewfinder />
        )}
        <View
          className="gap-3 rounded-t-sheet bg-background px-gutter pt-5"
          style={{paddingBottom}}>
          <ScanCounters labelColor="muted" />
          <LastScanRow labelContext={labelContext} />
          <Button
            icon="keyboard"
            label={t('scanner.camera.enterNumber')}
            isDisabled={isForbidden}
            onPress={() => navigation.navigate('TicketLookup')}
          />
        </View>
      </View>
      {outcome && (
        <VerdictOverlay
          outcome={outcome}
          labels={describeOutcome(outcome, labelContext)}
          onDismiss={() => scanner.dismissOutcome(outcome)}
        />
      )}
    </ThemeScope>
  );
}
