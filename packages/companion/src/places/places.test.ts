import { KAABA } from '@sesafar/rules';
import { expect, test } from 'vitest';
import seats from '../../generated/seats.json';
import { isBesideKaaba, qiblaBearing, turnBetween } from '../qibla';
import { isInHighlands } from './highlands';
import { otherNames } from './other-names';
import { placeAt, searchTowns } from './towns';

test.each([
  [' MEKKAH ', 'Makkah', ''],
  ['taif', 'Ta’if', ''],
  ['Kota Bandung', 'Bandung', 'Jawa Barat'],
  ['bandung tulungagung', 'Bandung', 'Tulungagung, Jawa Timur'],
  ['solo', 'Surakarta', 'Jawa Tengah'],
  ['bukit tinggi', 'Bukittinggi', 'Sumatera Barat'],
  ['depok', 'Depok', 'Jawa Barat'],
  ['jakarta', 'Jakarta', 'DKI Jakarta'],
  ['Berau', 'Kabupaten Berau', 'Tanjung Redeb, Kalimantan Timur'],
  ['Kab. Bangka', 'Kabupaten Bangka', 'Sungai Liat, Bangka Belitung'],
  ['Tangsel', 'Tangerang Selatan', 'Banten'],
  ['kab.bandung', 'Kabupaten Bandung', 'Soreang, Jawa Barat'],
  ['banjar kalimantan', 'Kabupaten Banjar', 'Martapura, Kalimantan Selatan'],
  ['kota mobagu', 'Kotamobagu', 'Sulawesi Utara'],
])('"%s" finds %s first', (typed, name, region) => {
  expect(searchTowns(typed)[0]).toMatchObject({ name, region });
});

test.each([
  ['Jayapura', 'Asia/Jayapura', -2.5337, 140.7181],
  ['Denpasar', 'Asia/Makassar', -8.6573, 115.221],
  ['Batam', 'Asia/Jakarta', 1.13, 104.05],
  ['Makkah', 'Asia/Riyadh', 21.35472, 39.98389],
  ['', 'Asia/Riyadh', 23.5, 39.7],
])('a position is named "%s" and keeps the time of %s', (name, timeZone, lat, lng) => {
  expect(placeAt({ lat, lng })).toEqual({ name, timeZone, lat, lng });
});

test('each of the 514 regions finds its own seat first, with its title or without, and keeps its zone there', () => {
  expect(seats).toHaveLength(514);
  const lost = seats.flatMap(({ names: [name = ''], isCity, lat, lng, timeZone }) => {
    const sharedWithCity = !isCity && seats.some((other) => other.isCity && other.name === name);
    const spellings = [
      ...(isCity ? ['Kota'] : ['Kabupaten', 'KAB.']).map((title) => `${title} ${name}`),
      ...(sharedWithCity ? [] : [name]),
      ...(otherNames[name] ?? []).filter((other) => other !== 'Madina'),
    ];
    expect(placeAt({ lat, lng }).timeZone, name).toBe(timeZone);
    return spellings.filter((typed) => searchTowns(typed)[0]?.lng !== lng);
  });
  expect(lost).toEqual([]);
  expect(seats.filter(isInHighlands)).toHaveLength(56);
});

test.each([
  ['Gilimanuk', 'Asia/Makassar', -8.164, 114.437],
  ['Ketapang', 'Asia/Jakarta', -8.143, 114.398],
  ['the road from Jayapura to the border', 'Asia/Jayapura', -2.63, 140.95],
  ['the other side of that border', 'Pacific/Port_Moresby', -3.25, 141.05],
  ['Kelua, which the map puts in the next province', 'Asia/Makassar', -2.29, 115.3],
  ['Entikong', 'Asia/Jakarta', 0.967, 110.35],
  ['Tebedu, across the border from it', 'Asia/Kuching', 1.017, 110.367],
  ['Lubok Antu', 'Asia/Kuching', 1.04, 111.83],
  ['Sungai Nyamuk on Sebatik', 'Asia/Makassar', 4.14, 117.9],
  ['Tawau', 'Asia/Kuching', 4.25, 117.89],
  ['Motaain', 'Asia/Makassar', -8.97, 124.93],
  ['Batugade', 'Asia/Dili', -8.947, 124.972],
  ['Wini', 'Asia/Makassar', -9.18, 124.49],
  ['Oecusse', 'Asia/Dili', -9.2, 124.38],
  ['Wonreli on Kisar', 'Asia/Jayapura', -8.08, 127.16],
])('%s keeps the time of %s', (_where, timeZone, lat, lng) => {
  expect(placeAt({ lat, lng }).timeZone).toBe(timeZone);
});

test('the highlands go by region and not by height', () => {
  const names = ['Bandung', 'Bogor', 'Batu', 'Malang', 'Pagar Alam', 'Wamena', 'Cibinong', 'Jakarta', 'Abha'];
  expect(names.filter((name) => isInHighlands(searchTowns(name)[0]!))).toEqual([
    'Bandung',
    'Bogor',
    'Batu',
    'Pagar Alam',
    'Wamena',
  ]);
});

test.each([
  ['Jakarta', 295.15, -6.2088, 106.8456],
  ['Madinah', 176.24, 24.4672, 39.6111],
  ['New York', 58.48, 40.7128, -74.0059],
])('the qibla in %s is %d°', (_city, degrees, lat, lng) => {
  expect(qiblaBearing({ lat, lng })).toBeCloseTo(degrees, 1);
});

test('a turn across north takes the short way', () => {
  expect([turnBetween(358, 1), turnBetween(1, 359), turnBetween(359, 2), turnBetween(-725, 295)]).toEqual([
    3, -2, 3, -60,
  ]);
});

test('inside the mosque the Kaaba is too near for a bearing, and at a hotel it is not', () => {
  expect(isBesideKaaba({ ...KAABA, lat: KAABA.lat + 0.001 })).toBe(true);
  expect(isBesideKaaba({ ...KAABA, lat: KAABA.lat - 0.004 })).toBe(false);
});
