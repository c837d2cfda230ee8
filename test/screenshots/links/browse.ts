import { categories } from '@sesafar/rules';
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
  return {
    ...Object.fromEntries(offerings),
    '/offerings/[id]': `/offerings/${packages[0]}`,
    '/offerings/[id]/reviews': `/offerings/${packages[0]}/reviews`,
    '/partners/[id]': `/partners/${(await tripUnderWay(pilgrim)).partnerId}`,
    '/compare': `/compare?ids=${packages.join()}`,
    '/articles/[id]': `/articles/${await idIn(pilgrim.listArticles())}`,
    '/partner/offerings/[id]': `/partner/offerings/${await idIn(partner.listOwnOfferings())}`,
    '/partner/quota/chosen': `/partner/quota?id=${await idIn(partner.listDepartures())}`,
  };
};
