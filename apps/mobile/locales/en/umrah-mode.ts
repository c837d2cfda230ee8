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
  shortTabs: { prayer: 'Prayer', tools: 'Tools' },
};
