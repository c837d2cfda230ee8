import type { Landmarks } from './landmark';

export const jeddah: Landmarks = [
  {
    kind: 'ziarah',
    position: { lat: 21.484, lng: 39.187 },
    name: { id: 'Al-Balad', en: 'Al-Balad' },
    about: {
      id: 'Kota tua Jeddah, dengan rumah batu karang, jendela kayu berukir, dan pasar. Ramai selepas Asar.',
      en: 'Old Jeddah: coral-stone houses, carved wooden windows and markets. It wakes up after Asr.',
    },
  },
  {
    kind: 'ziarah',
    position: { lat: 21.649, lng: 39.101 },
    name: { id: 'Masjid Ar-Rahmah (masjid terapung)', en: 'Masjid ar-Rahmah (floating mosque)' },
    about: {
      id: 'Berdiri di atas tiang di tepi Laut Merah, dan tampak terapung saat air pasang.',
      en: 'Built on piles at the edge of the Red Sea, it seems to float at high tide.',
    },
  },
  {
    kind: 'transport',
    position: { lat: 21.6805, lng: 39.1565 },
    name: { id: 'Bandara King Abdulaziz (JED)', en: 'King Abdulaziz Airport (JED)' },
    about: {
      id: 'Terminalnya saling berjauhan, jadi periksa tiket Anda. Titik ini menandai bandara, bukan terminal.',
      en: 'Its terminals are far apart, so check your ticket. The pin marks the airfield, not a terminal.',
    },
  },
];
