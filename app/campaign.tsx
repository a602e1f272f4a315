import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { Row } from '@/components/common/Row';
import type { Recipient } from '@/components/messages/RecipientRow';
import { SendList } from '@/components/messages/SendList';
import { InactiveDaysSheet } from '@/components/settings/InactiveDaysSheet';
import type { InactiveOwner } from '@/database/recipients';
import { getDatePart } from '@/domain/dates';
import { capitalizeText } from '@/domain/text';
import { useInactiveOwnerRecipients } from '@/hooks/recipients';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatElapsedTime } from '@/i18n/dateFormats';
import { joinDetails, joinWithAnd } from '@/i18n/listFormats';
import { buildCampaignDraft } from '@/services/messageDrafts';

const DAY_PRESETS = [60, 90, 180];

export default function CampaignRoute(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { inactiveDays } = useSettings();
  const recipients = useInactiveOwnerRecipients();
  const settingsUpdate = useAsyncAction(useUpdateSettings());
  const daysSheet = useDisclosure();
  const isPreset = DAY_PRESETS.includes(inactiveDays);

  function toRecipient(owner: InactiveOwner): Recipient {
    const lastVisit = owner.lastVisitStart
      ? formatElapsedTime(getDatePart(owner.lastVisitStart), today)
      : t('sendList.campaign.neverCame');
    return {
      name: owner.name,
      caption: capitalizeText(joinDetails([joinWithAnd(owner.petNames), lastVisit])),
      draft: buildCampaignDraft(owner, owner.petNames),
      isSent: owner.isRecentlyContacted,
      note: owner.isBooked ? t('sendList.campaign.booked') : undefined,
    };
  }

  return (
    <>
      <SendList listName="campaign" recipients={recipients} toRecipient={toRecipient}>
        <FieldFrame label={t('sendList.campaign.period')}>
          <Row wrap role="radiogroup">
            {DAY_PRESETS.map((dayCount) => (
              <ChoiceChip
                key={dayCount}
                label={t('units.days', { count: dayCount })}
                isSelected={dayCount === inactiveDays}
                onPress={() => settingsUpdate.run({ inactiveDays: dayCount })}
              />
            ))}
            <ChoiceChip
              label={
                isPreset
                  ? t('sendList.campaign.otherPeriod')
                  : t('units.days', { count: inactiveDays })
              }
              isSelected={!isPreset}
              onPress={daysSheet.open}
            />
          </Row>
        </FieldFrame>
      </SendList>
      {daysSheet.isOpen && <InactiveDaysSheet onClose={daysSheet.close} />}
    </>
  );
}
