import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState} from '../../components/EmptyState';
import {FocusedStatusBar} from '../../components/FocusedStatusBar';
import {SchoolGradient} from '../../components/SchoolGradient';
import {ScrollScreen} from '../../components/ScrollScreen';
import {TicketIllustration} from '../../components/TicketIllustration';
import {TopBar} from '../../components/TopBar';
import {selectPasses, type PassSelection} from '../../domain/passes';
import type {TicketGroup} from '../../domain/ticketGroups';
import {useBottomPadding} from '../../hooks/app/useBottomPadding';
import {useSession} from '../../hooks/session/useSession';
import {useMaximumBrightness} from '../../hooks/tickets/useMaximumBrightness';
import {usePassCarousel} from '../../hooks/tickets/usePassCarousel';
import {useTicketGroups} from '../../hooks/tickets/useTicketGroups';
import type {MainScreenProps} from '../../navigation/types';
import {ThemeScope} from '../../theme/ThemeScope';
import {OfflineLine} from './components/OfflineLine';
import {PassActions} from './components/PassActions';
import {PassCarousel} from './components/PassCarousel';
import {PassPager} from './components/PassPager';
import {WalletPlaceholder} from './components/WalletPlaceholder';

/** For a reminder whose tickets were since removed, or have expired here. */
function MissingTickets() {
  const {t} = useTranslation();
  return (
    <ScrollScreen glow={useSession().school} header={<TopBar />}>
      <WalletPlaceholder
        empty={
          <EmptyState
            illustration={<TicketIllustration />}
            title={t('tickets.missing.title')}
            message={t('tickets.missing.message')}
          />
        }
      />
    </ScrollScreen>
  );
}

interface TicketDetailProps {
  selection: PassSelection;
  groups: TicketGroup[];
  syncedAt: number;
  isOffline: boolean;
}

function TicketDetail({
  selection,
  groups,
  syncedAt,
  isOffline,
}: TicketDetailProps) {
  const {t} = useTranslation();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const {passes, activeIndex, selectIndex} = usePassCarousel(groups, selection);
  useMaximumBrightness();

  const activePass = passes[activeIndex];
  if (!activePass) {
    return null;
  }
  const {school, event} = activePass.group;

  return (
    <ThemeScope scheme="dark" className="flex-1" style={{paddingTop}}>
      <FocusedStatusBar />
      <SchoolGradient school={school} direction="vertical" />
      <TopBar
        title={t(`tickets.detail.title.${selection.mode}`, {
          sport: event.sport,
        })}
        backButton={{
          icon: 'arrowDown',
          label: t('common.close'),
          variant: 'translucent',
        }}
      />
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow">
        <OfflineLine
          isOffline={isOffline}
          syncedAt={syncedAt}
          timezone={school.timezone}
        />
        <PassCarousel
          passes={passes}
          activeIndex={activeIndex}
          onSelectIndex={selectIndex}
        />
        {passes.length > 1 && (
          <PassPager
            mode={selection.mode}
            passCount={passes.length}
            activeIndex={activeIndex}
            onSelectIndex={selectIndex}
          />
        )}
        <View
          className="grow justify-end px-gutter pt-3"
          style={{paddingBottom}}>
          <PassActions pass={activePass} mode={selection.mode} />
        </View>
      </ScrollView>
    </ThemeScope>
  );
}

export function TicketDetailScreen({route}: MainScreenProps<'TicketDetail'>) {
  const selection = route.params;
  const {groups, snapshot, isOffline} = useTicketGroups({shouldPoll: true});
  // The carousel fixes its order as it mounts, so it waits for the passes.
  if (!snapshot || selectPasses(groups, selection).length === 0) {
    return <MissingTickets />;
  }
  return (
    <TicketDetail
      // A new selection opens a new carousel, with its own order and position.
      key={JSON.stringify(selection)}
      selection={selection}
      groups={groups}
      syncedAt={snapshot.syncedAt}
      isOffline={isOffline}
    />
  );
}
