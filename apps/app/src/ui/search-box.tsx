import { type ReactNode, useEffect, useState } from 'react';
import { TextInput } from 'react-native';
import { IconButton } from './button';
import { useInputStyle } from './form/field';
import { Icon } from './icon';
import { Column } from './layout';
import { useColours, useWidth } from './theme';

/** Enough for the letter to be painted first. People type too slowly for a longer one to save many requests. */
const PAUSE_MS = 20;

interface SearchBoxProps {
  label: string;
  /** Called after a pause in typing. It must keep its identity between renders. */
  onSearch(text: string): void;
  initialText?: string;
  autoFocus?: boolean;
}

export function SearchBox({ label, onSearch, initialText = '', autoFocus }: SearchBoxProps): ReactNode {
  const [text, setText] = useState(initialText);
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <Column justify="center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColours().muted}
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        // At a desk there is no keyboard to put away.
        blurOnSubmit={!useWidth().isWide}
        maxLength={160}
        style={[useInputStyle(false), { paddingLeft: 40, paddingRight: 44 }]}
      />
      <Column style={{ position: 'absolute', left: 12, pointerEvents: 'none' }}>
        <Icon name="search" />
      </Column>
      {text !== '' && (
        <Column style={{ position: 'absolute', right: 1 }}>
          <IconButton label="Clear search" icon="close" onPress={() => setText('')} />
        </Column>
      )}
    </Column>
  );
}
