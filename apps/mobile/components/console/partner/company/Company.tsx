import { widths } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsolePage } from '@/components/console/ConsolePage';
import { Column, Grid, Loaded } from '@/components/ui';
import { useApiQuery } from '@/hooks/use-api';
import { useUser } from '@/hooks/use-session';
import { Activity } from './Activity';
import { CompanyDetails } from './CompanyDetails';
import { Employers } from './Employers';
import { StaffList } from './StaffList';

export function Company(): ReactElement {
  const { t } = useTranslation('partner');
  const owns = !useUser()?.staff;
  const query = useApiQuery('getCompany');
  return (
    <ConsolePage title={t('sections.company')} query={query}>
      <Loaded query={query}>
        {(company) => (
          <Grid minItemWidth={widths.listPane} maxColumns={2} gap="xl">
            <Column gap="xl">
              <CompanyDetails company={company} editable={owns} />
              {owns && <StaffList />}
            </Column>
            <Column>{owns ? <Activity /> : <Employers inConsole />}</Column>
          </Grid>
        )}
      </Loaded>
    </ConsolePage>
  );
}
