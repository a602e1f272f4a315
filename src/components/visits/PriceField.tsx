import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/common/Column';
import { TextField } from '@/components/common/form/TextField';
import { OptionRow } from '@/components/common/OptionRow';
import { REGION_FORMATS } from '@/domain/regions';
import { useSettings } from '@/hooks/settings';
import { useLastPriceQuery } from '@/hooks/visits';
import { formatAmount, formatPrice } from '@/i18n/numberFormats';
import type { VisitForm } from './useVisitForm';

interface PriceFieldProps {
  form: VisitForm;
}

export function PriceField({ form }: PriceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useSettings();
  const { control, setValue } = form;
  const [services, price, isPaid] = useWatch({
    control,
    name: ['services', 'priceMinorUnits', 'isPaid'],
  });
  const { data: lastPrice } = useLastPriceQuery(services);

  // Offered rather than filled in: saving only a weight must not record a payment.
  const suggestion =
    price === '' && lastPrice
      ? {
          label: t('common.useValue', { value: formatPrice(lastPrice, region) }),
          onPress: () =>
            setValue('priceMinorUnits', formatAmount(lastPrice, region), { shouldDirty: true }),
        }
      : undefined;

  return (
    <Column>
      <TextField
        control={control}
        name="priceMinorUnits"
        label={t('visits.price')}
        action={suggestion}
        unit={REGION_FORMATS[region].currencySymbol}
        inputMode="decimal"
      />
      {price !== '' && (
        <OptionRow
          isDense
          role="checkbox"
          label={t('visits.paid')}
          isSelected={isPaid}
          onPress={() => setValue('isPaid', !isPaid, { shouldDirty: true })}
        />
      )}
    </Column>
  );
}
