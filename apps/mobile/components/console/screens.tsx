import { createElement, type ReactElement } from 'react';
import type { Partner } from '@sesafar/contract';
import { AuditTrail } from '@/components/admin/AuditTrail';
import { AllOrders } from '@/components/admin/orders/AllOrders';
import { Refunds } from '@/components/admin/orders/Refunds';
import { AdminOverview } from '@/components/admin/overview/AdminOverview';
import { Partners } from '@/components/admin/partners/Partners';
import { People } from '@/components/admin/people/People';
import { WalletControl } from '@/components/admin/people/WalletControl';
import { useAdminSections } from '@/components/admin/use-admin-sections';
import { Verification } from '@/components/admin/verification/Verification';
import { Broadcasts } from '@/components/broadcast/Broadcasts';
import { ConsoleSections } from '@/components/console/use-console-menu';
import { AllArticles } from '@/components/content/AllArticles';
import { AllEmergencyNumbers } from '@/components/content/AllEmergencyNumbers';
import { AllVideos } from '@/components/content/AllVideos';
import { Content } from '@/components/content/Content';
import { EditArticle } from '@/components/content/EditArticle';
import { ExchangeRates } from '@/components/content/ExchangeRates';
import { FaqEditor } from '@/components/content/FaqEditor';
import { Quota } from '@/components/departures/Quota';
import { Chats } from '@/components/inbox/Chats';
import { Tickets } from '@/components/inbox/Tickets';
import { EditOffering } from '@/components/listing/EditOffering';
import { MyOfferings } from '@/components/listing/MyOfferings';
import { OfferingEditor } from '@/components/listing/OfferingEditor';
import { IncomingOrders } from '@/components/partner/IncomingOrders';
import { PartnerOverview } from '@/components/partner/PartnerOverview';
import { ReviewsReceived } from '@/components/partner/ReviewsReceived';
import { Sales } from '@/components/partner/Sales';
import { usePartnerSections } from '@/components/partner/use-partner-sections';
import { i18n } from '@/lib/i18n';
import * as en from '@/locales/en/console-only';
import * as id from '@/locales/id/console-only';

// The words that only these screens use come with them, which spares a pilgrim's first load.
for (const [language, namespaces] of Object.entries({ en, id: { ...id } satisfies typeof en }))
  for (const [namespace, words] of Object.entries(namespaces)) i18n.addResourceBundle(language, namespace, words);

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
  Partners,
  People,
  Refunds,
  Tickets,
  Verification,
  WalletControl,
};

const partnerScreens = {
  EditOffering,
  IncomingOrders,
  MyOfferings,
  OfferingEditor,
  PartnerOverview,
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
