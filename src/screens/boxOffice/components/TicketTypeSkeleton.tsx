import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {SectionLabel} from '../../../components/SectionLabel';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';

const ROW_COUNT = 4;

export function TicketTypeSkeleton() {
  const {t} = useTranslation();
  return (
    <>
      <SectionLabel label={t('boxOffice.cart.gameTickets')} />
      <Skeleton>
        <Card className="py-1">
          {Array.from({length: ROW_COUNT}, (_, index) => (
            <View key={index} className="flex-row items-center gap-10 py-3.5">
              <View className="flex-1 gap-2">
                <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
                <SkeletonBlock className="h-2.5 w-4/5 rounded-full" />
              </View>
              <SkeletonBlock className="size-11 rounded-full" />
              <SkeletonBlock className="size-11 rounded-full" />
            </View>
          ))}
        </Card>
      </Skeleton>
    </>
  );
}
