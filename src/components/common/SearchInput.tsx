import { startTransition, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { MAX_NAME_LENGTH } from '@/config/inputLimits';
import { colorTokens, radiusTokens, spaceTokens } from '@/design/tokens';
import { fieldStyles } from './form/fieldStyles';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { Row } from './Row';

interface SearchInputProps {
  label: string;
  /** Receives the trimmed text. */
  onSearch: (query: string) => void;
  autoFocus?: boolean;
}

/** Holds its own text, so that typing never waits for the results to render. */
export function SearchInput({ label, onSearch, autoFocus }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useState('');

  function changeText(text: string): void {
    setValue(text);
    startTransition(() => onSearch(text.trim()));
  }

  return (
    <Row style={styles.box}>
      <Icon name="search" size={20} color="neutral" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colorTokens.neutral}
        value={value}
        onChangeText={changeText}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        style={fieldStyles.input}
      />
      {value !== '' && (
        <RoundButton
          label={t('common.clearSearch')}
          icon="close-circle"
          color="neutral"
          background={null}
          onPress={() => changeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: spaceTokens.md,
    borderWidth: 1,
    borderColor: colorTokens.divider,
    borderRadius: radiusTokens.field,
    backgroundColor: colorTokens.background,
  },
});
