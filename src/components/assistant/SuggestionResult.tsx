import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ListRow } from '@/components/common/ListRow';
import { MenuRow } from '@/components/common/MenuRow';
import { OptionRow } from '@/components/common/OptionRow';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { colorTokens } from '@/design/tokens';
import type { SuggestionState } from '@/hooks/suggestions';

interface SuggestionResultProps {
  state: SuggestionState;
  selectedDifferential: string | undefined;
  onSelect: (differential: string) => void;
}

const STATE_APPEARANCES = {
  offline: { icon: 'cloud-offline-outline', tone: 'info' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  notConfigured: { icon: 'construct-outline', tone: 'neutral' },
  empty: { icon: 'search', tone: 'neutral' },
} as const;

export function SuggestionResult({
  state,
  selectedDifferential,
  onSelect,
}: SuggestionResultProps): ReactElement | null {
  const { t } = useTranslation();

  function renderMessage(name: keyof typeof STATE_APPEARANCES): ReactElement {
    return (
      <View aria-live="polite">
        <MenuRow
          isDense
          {...STATE_APPEARANCES[name]}
          title={t(`assistant.states.${name}.title`)}
          caption={t(`assistant.states.${name}.message`)}
        />
      </View>
    );
  }

  if (state.status === 'idle') return null;
  if (state.status === 'loading')
    return (
      <ListRow
        isDense
        title={t('assistant.states.loading.title')}
        caption={t('assistant.states.loading.message')}
        leading={
          <ActivityIndicator
            size={32}
            color={colorTokens.accent}
            aria-label={t('common.loading')}
          />
        }
      />
    );
  if (state.status !== 'success') return renderMessage(state.status);

  const { differentials, tests } = state.suggestions;
  return (
    <>
      {differentials.length === 0 ? (
        renderMessage('empty')
      ) : (
        <Section title={t('assistant.differentials')}>
          <RowGroup>
            {differentials.map((differential) => (
              <OptionRow
                key={differential}
                role="radio"
                label={differential}
                isSelected={differential === selectedDifferential}
                onPress={() => onSelect(differential)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {tests.length > 0 && (
        <Section title={t('assistant.tests')}>
          <Row wrap>
            {tests.map((test) => (
              <Pill key={test} tone="accent" label={test} />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}
