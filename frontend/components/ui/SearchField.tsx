import { MAX_QUERY_LENGTH } from '@/services/api/limits';
import { SearchIcon, XIcon } from '@/theme/icons';
import { limitTextEdit } from '@/utils/text';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

type Props = {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ placeholder, value, onChangeText, autoFocus }: Props) {
  return (
    <InputBox
      role="searchbox"
      label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={(text) => onChangeText(limitTextEdit(value, text, MAX_QUERY_LENGTH))}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={SearchIcon} size="md" color="textTertiary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={XIcon}
            size="md"
            color="textTertiary"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
