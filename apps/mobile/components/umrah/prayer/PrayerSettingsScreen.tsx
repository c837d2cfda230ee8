import { calcMethods, dayAt, madhabs } from '@sesafar/companion';
import { dayInRiyadh } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardList,
  ChoiceChips,
  ListRow,
  Page,
  RadioGroup,
  Section,
  SelectField,
  Stepper,
  SwitchRow,
  Text,
} from '@/components/ui';
import { CitySheet } from '@/components/umrah/CitySheet';
import { useServices } from '@/contexts/services';
import { usePlace } from '@/hooks/umrah/use-place';
import { useHijriCorrection } from '@/hooks/umrah/use-prayer-times';
import { useNow } from '@/hooks/use-now';
import { formatHijriDate } from '@/lib/hijri-dates';
import { formatPlace } from '@/lib/umrah/prayer-words';
import { setPrefs, useLocalPrefs } from '@/stores/local-prefs';

/** An hour is what it can take to find a place inside either of the two mosques. */
const LEAD_MINUTES = [0, 10, 30, 60];
const MOST_HIJRI_DAYS = 2;

export function PrayerSettingsScreen(): ReactElement {
  const { t } = useTranslation(['prayer', 'place']);
  const { reminders } = useServices();
  const prefs = useLocalPrefs();
  const place = usePlace();
  const now = useNow();
  const corrected = useHijriCorrection();
  const [choosing, setChoosing] = useState(false);

  return (
    <Page worksOffline title={t('settings')} back="/umrah">
      <Section title={t('place')}>
        <CardList>
          <ListRow
            icon="location"
            title={place ? formatPlace(place) : t('place:chooseCity')}
            subtitle={place && t(prefs.chosenPlace ? 'place:chosen' : 'place:following')}
            onPress={() => setChoosing(true)}
          />
        </CardList>
        <SelectField
          label={t('method')}
          hint={t(`methods.${prefs.calcMethod}.hint`)}
          options={calcMethods.map((value) => ({
            value,
            label: t(`methods.${value}.name`),
            hint: t(`methods.${value}.hint`),
          }))}
          value={prefs.calcMethod}
          onChange={(calcMethod) => setPrefs({ calcMethod })}
        />
      </Section>
      <Section title={t('madhab')}>
        <RadioGroup
          label={t('madhab')}
          options={madhabs.map((value) => ({
            value,
            label: t(`madhabs.${value}.name`),
            hint: t(`madhabs.${value}.hint`),
          }))}
          value={prefs.madhab}
          onChange={(madhab) => setPrefs({ madhab })}
        />
      </Section>
      {reminders && (
        <Section title={t('reminders.title')} hint={t('reminders.hint')}>
          <ChoiceChips
            label={t('reminders.title')}
            options={LEAD_MINUTES.map((minutes) => ({
              value: minutes,
              label: minutes ? t('reminders.early', { minutes }) : t('reminders.onTime'),
            }))}
            value={prefs.reminderLeadMinutes}
            onChange={(reminderLeadMinutes) => setPrefs({ reminderLeadMinutes })}
          />
          {reminders.hasAdhan() && (
            <CardList>
              <SwitchRow
                label={t('adhan.label')}
                hint={t('adhan.hint')}
                value={prefs.soundsAdhan}
                onChange={(soundsAdhan) => setPrefs({ soundsAdhan })}
              />
            </CardList>
          )}
        </Section>
      )}
      <Section title={t('hijri.title')} hint={t('hijri.hint')}>
        <Card>
          <Stepper
            label={t('hijri.correction')}
            hint={formatHijriDate(corrected(place ? dayAt(place, now) : dayInRiyadh(now)))}
            min={-MOST_HIJRI_DAYS}
            max={MOST_HIJRI_DAYS}
            format={(days) => (days > 0 ? `+${days}` : String(days))}
            value={prefs.hijriOffsetDays}
            onChange={(hijriOffsetDays) => setPrefs({ hijriOffsetDays })}
          />
        </Card>
      </Section>
      <Text variant="small" tone="muted" align="center">
        {t('methodHint')}
      </Text>
      {choosing && <CitySheet onClose={() => setChoosing(false)} />}
    </Page>
  );
}
