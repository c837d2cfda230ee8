import { createElement, type ReactElement } from 'react';
import type { Partner } from '@sesafar/contract';
import { AuditTrail } from '@/components/console/admin/AuditTrail';
import { Broadcasts } from '@/components/console/admin/broadcast/Broadcasts';
import { AllArticles } from '@/components/console/admin/content/AllArticles';
import { AllEmergencyNumbers } from '@/components/console/admin/content/AllEmergencyNumbers';
import { AllVideos } from '@/components/console/admin/content/AllVideos';
import { Content } from '@/components/console/admin/content/Content';
import { EditArticle } from '@/components/console/admin/content/EditArticle';
import { ExchangeRates } from '@/components/console/admin/content/ExchangeRates';
import { FaqEditor } from '@/components/console/admin/content/FaqEditor';
import { Finance } from '@/components/console/admin/finance/Finance';
import { Chats } from '@/components/console/admin/inbox/Chats';
import { Tickets } from '@/components/console/admin/inbox/Tickets';
import { AllOrders } from '@/components/console/admin/orders/AllOrders';
import { Refunds } from '@/components/console/admin/orders/Refunds';
import { AdminOverview } from '@/components/console/admin/overview/AdminOverview';
import { Partners } from '@/components/console/admin/partners/Partners';
import { Payees } from '@/components/console/admin/payouts/Payees';
import { People } from '@/components/console/admin/people/People';
import { WalletControl } from '@/components/console/admin/people/WalletControl';
import { Reports } from '@/components/console/admin/reports/Reports';
import { useAdminSections } from '@/components/console/admin/use-admin-sections';
import { Verification } from '@/components/console/admin/verification/Verification';
import { PartnerChats } from '@/components/console/partner/chats/PartnerChats';
import { Company } from '@/components/console/partner/company/Company';
import { Quota } from '@/components/console/partner/departures/Quota';
import { IncomingOrders } from '@/components/console/partner/IncomingOrders';
import { Payouts } from '@/components/console/partner/money/Payouts';
import { EditOffering } from '@/components/console/partner/offerings/EditOffering';
import { MyOfferings } from '@/components/console/partner/offerings/MyOfferings';
import { OfferingEditor } from '@/components/console/partner/offerings/OfferingEditor';
import { PartnerOverview } from '@/components/console/partner/PartnerOverview';
import { ReviewsReceived } from '@/components/console/partner/ReviewsReceived';
import { Sales } from '@/components/console/partner/Sales';
import { DepartureScreen } from '@/components/console/partner/roster/DepartureScreen';
import { Departures } from '@/components/console/partner/roster/Departures';
import { usePartnerSections } from '@/components/console/partner/use-partner-sections';
import { ConsoleSections } from '@/components/console/use-console-menu';
import { addWords } from '@/lib/i18n';
import * as en from '@/locales/en/console-only';
import * as id from '@/locales/id/console-only';

export { JoinPage } from '@/components/console/partner/company/Employers';

addWords({ en, id });

const adminScreens = {
  AdminOverview,
  AllArticles,
  AllEmergencyNumbers,
  AllOrders,
  AllVideos,
  AuditTrail,
  Broadcasts,
  Chats,
  Content,
  EditArticle,
  ExchangeRates,
  FaqEditor,
  Finance,
  Partners,
  Payees,
  People,
  Refunds,
  Reports,
  Tickets,
  Verification,
  WalletControl,
};

const partnerScreens = {
  Departures,
  DepartureScreen,
  Company,
  EditOffering,
  IncomingOrders,
  MyOfferings,
  OfferingEditor,
  PartnerChats,
  PartnerOverview,
  Payouts,
  Quota,
  ReviewsReceived,
  Sales,
};

export type AdminScreenName = keyof typeof adminScreens;
export type PartnerScreenName = keyof typeof partnerScreens;

export function AdminScreen({ name }: { name: AdminScreenName }): ReactElement {
  return <ConsoleSections value={useAdminSections()}>{createElement(adminScreens[name])}</ConsoleSections>;
}

export function PartnerScreen({ name, partner }: { name: PartnerScreenName; partner: Partner }): ReactElement {
  const screen = createElement<{ partner: Partner }>(partnerScreens[name], { partner });
  return <ConsoleSections value={usePartnerSections()}>{screen}</ConsoleSections>;
}
