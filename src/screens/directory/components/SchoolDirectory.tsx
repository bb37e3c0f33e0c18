import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {FlatList, Keyboard, View} from 'react-native';
import {CardSegment} from '../../../components/Card';
import type {School} from '../../../domain/models';
import {useBottomPadding} from '../../../hooks/app/useBottomPadding';
import {useDebouncedValue} from '../../../hooks/directory/useDebouncedValue';
import {useNearbyOrder} from '../../../hooks/directory/useNearbyOrder';
import {useSchoolSearch} from '../../../hooks/directory/useSchoolSearch';
import type {DirectoryParamList} from '../../../navigation/authTypes';
import {getListContentStyle} from '../../../theme/layout';
import {EmptyListState, NextPageState} from './ListStates';
import {OrderControls} from './OrderControls';
import {SchoolRow} from './SchoolRow';
import {SearchBox} from './SearchBox';

const SEARCH_DEBOUNCE_MS = 200;

interface SchoolDirectoryProps {
  /** Called for an active school. Any other opens the SchoolNotice screen. */
  onSelect: (school: School) => void;
  currentSchoolId?: string;
  /** The school whose selection is being saved. */
  pendingSchoolId?: string;
}

/** The search box and the paged list of schools. */
export function SchoolDirectory({
  onSelect,
  currentSchoolId,
  pendingSchoolId,
}: SchoolDirectoryProps) {
  const navigation = useNavigation<NavigationProp<DirectoryParamList>>();
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlatList<School>>(null);
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const order = useNearbyOrder();
  const search = useSchoolSearch(query, order.coordinates);
  const schools = search.data ?? [];
  const hasQuery = query !== '';

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  function selectSchool(school: School) {
    Keyboard.dismiss();
    if (school.active) {
      onSelect(school);
    } else {
      navigation.navigate('SchoolNotice', {school});
    }
  }

  function loadNextPage() {
    if (
      search.hasNextPage &&
      !search.isFetching &&
      !search.isFetchNextPageError
    ) {
      search.fetchNextPage();
    }
  }

  return (
    <>
      <View className="px-gutter pb-3.5 pt-2">
        <SearchBox text={text} onChangeText={setText} />
      </View>
      <FlatList
        ref={listRef}
        testID="school-list"
        data={schools}
        keyExtractor={school => school.id}
        renderItem={({item: school, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === schools.length - 1}>
            <SchoolRow
              school={school}
              isCurrent={school.id === currentSchoolId}
              isPending={school.id === pendingSchoolId}
              onPress={() => selectSchool(school)}
            />
          </CardSegment>
        )}
        ListHeaderComponent={
          <OrderControls order={order} hasQuery={hasQuery} />
        }
        ListEmptyComponent={
          <EmptyListState search={search} hasQuery={hasQuery} />
        }
        ListFooterComponent={<NextPageState search={search} />}
        onEndReached={loadNextPage}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={getListContentStyle(paddingBottom)}
      />
    </>
  );
}
