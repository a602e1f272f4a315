import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spaceTokens } from '@/design/tokens';
import { BottomSheet } from './BottomSheet';
import { Column } from './Column';
import { SearchInput } from './SearchInput';

interface SearchSheetProps {
  title: string;
  searchLabel: string;
  /** Stays between the search field and the results. */
  renderAction: (query: string) => ReactNode;
  renderResults: (query: string) => ReactNode;
  onClose: () => void;
}

export function SearchSheet({
  title,
  searchLabel,
  renderAction,
  renderResults,
  onClose,
}: SearchSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <BottomSheet title={title} layout="fill" onClose={onClose}>
      <Column fill>
        <View style={styles.controls}>
          <SearchInput label={searchLabel} onSearch={setQuery} autoFocus />
          {renderAction(query)}
        </View>
        {renderResults(query)}
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spaceTokens.xs, paddingHorizontal: spaceTokens.lg, paddingTop: spaceTokens.sm },
});
