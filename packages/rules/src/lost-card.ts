import { type City, cities } from './vocabulary';

/** The card speaks to whoever finds its bearer, so it has the same languages whichever one the app is in. */
export interface CardPhrase {
  ar: string;
  id: string;
  en: string;
}

export const lostPlea = {
  title: { ar: 'ضللت الطريق', id: 'Saya tersesat', en: 'I am lost' },
  request: {
    ar: 'من فضلك اتصل بمشرف مجموعتي، أو دلّني على فندقي',
    id: 'Tolong hubungi ketua rombongan saya, atau tunjukkan jalan ke hotel saya.',
    en: 'Please call my group leader, or show me the way to my hotel.',
  },
} satisfies Record<string, CardPhrase>;

export const lostCardLabels = {
  name: { ar: 'الاسم', id: 'Nama', en: 'Name' },
  leaderPhone: { ar: 'جوال المشرف', id: 'Telepon ketua', en: 'Leader’s phone' },
  leaderName: { ar: 'مشرف المجموعة', id: 'Ketua rombongan', en: 'Group leader' },
  makkahHotel: { ar: 'الفندق في مكة', id: 'Hotel di Makkah', en: 'Hotel in Makkah' },
  madinahHotel: { ar: 'الفندق في المدينة', id: 'Hotel di Madinah', en: 'Hotel in Madinah' },
  jeddahHotel: { ar: 'الفندق في جدة', id: 'Hotel di Jeddah', en: 'Hotel in Jeddah' },
  organiser: { ar: 'شركة العمرة', id: 'Biro umrah', en: 'Organiser' },
  familyPhone: { ar: 'جوال الأسرة', id: 'Telepon keluarga', en: 'Family’s phone' },
  medicalNotes: { ar: 'ملاحظات طبية', id: 'Catatan medis', en: 'Medical notes' },
} satisfies Record<string, CardPhrase>;
export type LostCardField = keyof typeof lostCardLabels;
export const lostCardFields = Object.keys(lostCardLabels) as LostCardField[];

export const stayLabels = {
  tonight: { ar: 'فندقي', id: 'Hotel saya', en: 'My hotel' },
  hotel: { ar: 'الفندق', id: 'Hotel', en: 'Hotel' },
  room: { ar: 'الغرفة', id: 'Kamar', en: 'Room' },
} satisfies Record<string, CardPhrase>;

export const hotelLabel = (city?: City | null): CardPhrase =>
  city ? lostCardLabels[`${city}Hotel`] : stayLabels.hotel;

type CardWithStays = Record<LostCardField, string> & { stays?: readonly { name: string }[] };

/** The filled-in fields, but for a city's hotel that the card lists with its dates anyway. */
export function fieldsBesideStays(card: CardWithStays): LostCardField[] {
  const listed = cities
    .map((city) => `${city}Hotel` as const)
    .filter((field) => card.stays?.some(({ name }) => name === card[field]));
  return lostCardFields.filter((field) => card[field] && !listed.some((each) => each === field));
}

export function isPhoneField(field: LostCardField): boolean {
  return field === 'leaderPhone' || field === 'familyPhone';
}

/** Chosen from a list, because a medic in Saudi Arabia cannot read a note typed in Indonesian. */
export const medicalConditionNames = {
  diabetes: { ar: 'مرض السكري', id: 'Diabetes', en: 'Diabetes' },
  hypertension: { ar: 'ارتفاع ضغط الدم', id: 'Darah tinggi', en: 'High blood pressure' },
  heart: { ar: 'مرض في القلب', id: 'Sakit jantung', en: 'Heart disease' },
  asthma: { ar: 'الربو', id: 'Asma', en: 'Asthma' },
  kidney: { ar: 'مرض في الكلى', id: 'Sakit ginjal', en: 'Kidney disease' },
  epilepsy: { ar: 'الصرع', id: 'Epilepsi', en: 'Epilepsy' },
  dementia: { ar: 'الخرف وضعف الذاكرة', id: 'Demensia (pikun)', en: 'Dementia' },
  hearing: { ar: 'ضعف السمع', id: 'Kurang dengar', en: 'Hard of hearing' },
  blood_thinner: { ar: 'أتناول مميعات الدم', id: 'Minum pengencer darah', en: 'On blood thinners' },
  penicillin_allergy: { ar: 'حساسية من البنسلين', id: 'Alergi penisilin', en: 'Allergic to penicillin' },
} satisfies Record<string, CardPhrase>;
export type MedicalCondition = keyof typeof medicalConditionNames;
export const medicalConditions = Object.keys(medicalConditionNames) as MedicalCondition[];
