import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '../basics/IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

type SearchFieldProps = Pick<
  InputBoxProps,
  'label' | 'value' | 'onChangeText' | 'placeholder' | 'isInset' | 'style'
>;

export function SearchField(props: SearchFieldProps): ReactElement {
  const clearQuery = (): void => {
    props.onChangeText('');
  };
  return (
    <InputBox
      role="searchbox"
      kind="code"
      icon={Search}
      returnKeyType="search"
      placeholder={props.label}
      trailing={props.value !== '' && <IconButton icon={X} label="Clear search" onPress={clearQuery} />}
      {...props}
    />
  );
}
