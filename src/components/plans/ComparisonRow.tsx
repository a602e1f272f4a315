import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import type { ColorName } from '@/design/tokens';
import { useHasLargeText } from '@/hooks/useHasLargeText';

/** A text, or whether the plan includes the feature. */
type PlanValue = string | boolean;

interface ComparisonRowProps {
  name: string;
  free: PlanValue;
  pro: PlanValue;
  isHeading?: boolean;
}

export function ComparisonRow({ name, free, pro, isHeading }: ComparisonRowProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  function describeValue(value: PlanValue): string {
    if (typeof value === 'string') return value;
    return t(value ? 'plans.included' : 'plans.notIncluded');
  }

  function renderValue(value: PlanValue, color: ColorName): ReactElement {
    return (
      <View style={[styles.value, hasLargeText && styles.halfWidth]}>
        {typeof value === 'string' ? (
          <AppText variant={isHeading ? 'section' : 'label'} color={color}>
            {value}
          </AppText>
        ) : (
          <Icon
            name={value ? 'checkmark-circle' : 'remove'}
            size={20}
            color={value ? 'success' : 'neutral'}
          />
        )}
      </View>
    );
  }

  return (
    <Row
      gap="none"
      wrap={hasLargeText}
      accessible
      role="group"
      aria-hidden={isHeading}
      aria-label={t('plans.comparison', {
        name,
        free: describeValue(free),
        pro: describeValue(pro),
      })}
      style={styles.row}
    >
      <AppText style={hasLargeText ? styles.fullWidth : styles.name}>{name}</AppText>
      {renderValue(free, 'neutral')}
      {renderValue(pro, 'primary')}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  name: { flex: 1 },
  value: { width: 68, alignItems: 'center' },
  fullWidth: { width: '100%' },
  halfWidth: { width: '50%' },
});
