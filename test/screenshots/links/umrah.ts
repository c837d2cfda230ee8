import { idIn, type SampleLinks } from '../sample-links';

export const umrahLinks: SampleLinks = async ({ pilgrim }) => ({
  '/videos/[id]': `/videos/${await idIn(pilgrim.listVideos())}`,
  '/quran/[surah]': '/quran/112',
  '/quran/page/[number]': '/quran/page/604',
  '/duas/[topic]': '/duas/after-prayer',
  '/iqra/[lesson]': '/iqra/3-2',
  '/manasik/[step]': '/manasik/tawaf',
  '/manasik/counter': '/manasik/tawaf?view=counter',
});
