import { addDays, categories, dayInRiyadh } from '@sesafar/rules';
import { idIn, tripUnderWay, type SampleLinks } from '../sample-links';

export const browseLinks: SampleLinks = async ({ pilgrim, partner }) => {
  const best = await pilgrim.listOfferings({ category: 'package', sort: 'rating', seats: 2, limit: 3 });
  const packages = best.items.map(({ id }) => id);
  const offerings = await Promise.all(
    categories
      .slice(1)
      .map(async (category) => [
        `/offerings/${category}`,
        `/offerings/${await idIn(pilgrim.listOfferings({ category }))}`,
      ]),
  );
  const [checkIn, checkOut] = [40, 43].map((days) => addDays(dayInRiyadh(new Date()), days));
  const hotel = await idIn(pilgrim.listOfferings({ category: 'hotel', checkIn, checkOut }));
  return {
    ...Object.fromEntries(offerings),
    '/services/nights': `/services?category=hotel&city=makkah&checkIn=${checkIn}&checkOut=${checkOut}`,
    '/services/search': '/services?q=madinah',
    '/offerings/nights': `/offerings/${hotel}?startDate=${checkIn}&endDate=${checkOut}`,
    '/offerings/[id]': `/offerings/${packages[0]}`,
    '/offerings/[id]/reviews': `/offerings/${packages[0]}/reviews`,
    '/partners/[id]': `/partners/${(await tripUnderWay(pilgrim)).partnerId}`,
    '/compare': `/compare?ids=${packages.join()}`,
    '/articles/[id]': `/articles/${await idIn(pilgrim.listArticles())}`,
    '/partner/offerings/[id]': `/partner/offerings/${await idIn(partner.listOwnOfferings())}`,
    '/partner/quota/chosen': `/partner/quota?id=${await idIn(partner.listDepartures())}`,
  };
};
