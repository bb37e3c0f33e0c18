import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorState} from '../../../components/ErrorState';
import {IconDisc} from '../../../components/IconDisc';
import {Skeleton, SkeletonRows} from '../../../components/Skeleton';
import type {SchoolSearch} from '../../../hooks/directory/useSchoolSearch';
import {getErrorMessage} from '../../../i18n/errorMessages';

interface EmptyListStateProps {
  search: SchoolSearch;
  hasQuery: boolean;
}

/** What the list shows while it has no rows. */
export function EmptyListState({search, hasQuery}: EmptyListStateProps) {
  const {t} = useTranslation();
  if (search.isLoadingError) {
    return (
      <ErrorState
        title={t('directory.loadFailed')}
        message={getErrorMessage(search.error)}
        onRetry={() => search.refetch()}
      />
    );
  }
  if (search.isPending || search.isPlaceholderData) {
    return (
      <Skeleton>
        <SkeletonRows rowCount={7} />
      </Skeleton>
    );
  }
  const reason = hasQuery ? 'noMatch' : 'empty';
  return (
    <EmptyState
      illustration={<IconDisc icon="school" size={96} />}
      title={t(`directory.${reason}.title`)}
      message={t(`directory.${reason}.message`)}
    />
  );
}

/** What follows the last row while the next page loads, or after it failed. */
export function NextPageState({search}: {search: SchoolSearch}) {
  const {t} = useTranslation();
  if (search.isFetchingNextPage) {
    return (
      <View className="mt-3.5">
        <Skeleton>
          <SkeletonRows rowCount={1} />
        </Skeleton>
      </View>
    );
  }
  if (search.isFetchNextPageError) {
    return (
      <Banner
        tone="warning"
        icon="cloudOff"
        title={t('directory.nextPageFailed')}
        action={{
          label: t('common.retry'),
          onPress: () => search.fetchNextPage(),
        }}
        className="mt-3.5"
      />
    );
  }
  return null;
}
