export const duas = {
  title: 'Duas',
  summary: 'After prayer, and on the way',
  guides: 'Short guides',
  umrah: { title: 'The duas of umrah', summary: 'In Manasik, each at its step' },
  sources: {
    bukhari: 'Reported by al-Bukhari',
    muslim: 'Reported by Muslim',
    abuDawud: 'Reported by Abu Dawud',
    ibnMajah: 'Reported by Ibn Majah',
    nasaiKubra: 'Reported by an-Nasa’i in as-Sunan al-Kubra',
    custom: 'Customary, not prescribed',
    quran: 'Quran {{ayahs}}',
  },
};
