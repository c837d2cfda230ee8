import type { SampleLinks } from '../sample-links';

export const departuresLinks: SampleLinks = async ({ partner }) => {
  const { id } = (await partner.listDepartures({ limit: 100 })).items.find(({ office }) => office)!;
  const path = `/partner/departures/${id}`;
  return {
    '/partner/departures/[id]': path,
    ...Object.fromEntries(
      ['rooms', 'buses', 'notices'].map((tab) => [`/partner/departures/[id]/${tab}`, `${path}?tab=${tab}`]),
    ),
  };
};
