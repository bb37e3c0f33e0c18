import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {InputBox} from '../../../components/InputBox';

const MAX_QUERY_LENGTH = 100;

interface SearchBoxProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({text, onChangeText}: SearchBoxProps) {
  const {t} = useTranslation();
  return (
    <InputBox
      role="searchbox"
      label={t('directory.searchLabel')}
      placeholder={t('directory.searchPlaceholder')}
      icon="search"
      value={text}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton
            icon="close"
            variant="plain"
            label={t('directory.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
