import type { Bilingual } from '../words';

/** What is forbidden from the intention until the hair is cut. */
export const prohibitions: { who: 'everyone' | 'men' | 'women'; things: Bilingual[] }[] = [
  {
    who: 'everyone',
    things: [
      {
        id: 'Memakai wewangian, termasuk sabun dan tisu berpewangi, atau meminyaki rambut',
        en: 'Perfume, including scented soap and wipes, and oiling the hair',
      },
      {
        id: 'Memotong kuku, atau mencukur dan mencabut rambut serta bulu badan',
        en: 'Cutting the nails, or cutting or plucking any hair',
      },
      { id: 'Menikah atau menikahkan', en: 'Marrying, or giving someone in marriage' },
      {
        id: 'Bercumbu dan berhubungan suami istri. Berhubungan sebelum tahalul merusak umrah.',
        en: 'Sexual touching and intercourse. Intercourse before tahallul spoils the umrah.',
      },
      {
        id: 'Berburu hewan darat. Tanaman Tanah Haram pun tidak boleh dicabut, sedang berihram atau tidak.',
        en: 'Hunting land animals. Nor may the sanctuary’s plants be pulled up, in ihram or out of it.',
      },
    ],
  },
  {
    who: 'men',
    things: [
      {
        id: 'Memakai pakaian yang dijahit membentuk tubuh, termasuk pakaian dalam dan kaus kaki',
        en: 'Clothes sewn to fit the body, including underwear and socks',
      },
      { id: 'Menutup kepala dengan peci, topi, atau kain', en: 'Covering the head with a cap, a hat or a cloth' },
      { id: 'Memakai sepatu yang menutup tumit dan jari kaki', en: 'Shoes that cover the heel and toes' },
    ],
  },
  {
    who: 'women',
    things: [
      { id: 'Menutup wajah dengan cadar', en: 'Covering the face with a niqab' },
      { id: 'Memakai sarung tangan', en: 'Gloves' },
    ],
  },
];
