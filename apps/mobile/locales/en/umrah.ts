export const umrah = {
  title: 'Umrah Mode',
  open: 'Open Umrah Mode',
  summary: 'Prayer times, qibla, Quran and manasik, offline',
  tabs: {
    prayer: 'Prayer Times',
    qibla: 'Qibla',
    quran: 'Quran',
    iqra: 'Iqra',
    manasik: 'Manasik',
    health: 'Health',
    tools: 'Tools',
    videos: 'Videos',
  },
  notSaved: 'This browser has not saved it yet. Connect once and reload the page, and from then on it opens offline.',
  missing: { title: 'Page not found', body: 'The link may be wrong. Go back and choose from the list.' },
};
