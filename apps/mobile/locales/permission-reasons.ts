type Reasons = Record<'calendar' | 'reminders' | 'location' | 'motion' | 'camera' | 'photos', string>;

const byInfoPlistKey = (reasons: Reasons): Record<string, string> => ({
  NSCalendarsUsageDescription: reasons.calendar,
  NSCalendarsFullAccessUsageDescription: reasons.calendar,
  // Never asked for, but expo-calendar does not start without them.
  NSRemindersUsageDescription: reasons.reminders,
  NSRemindersFullAccessUsageDescription: reasons.reminders,
  NSLocationWhenInUseUsageDescription: reasons.location,
  NSMotionUsageDescription: reasons.motion,
  NSCameraUsageDescription: reasons.camera,
  NSPhotoLibraryUsageDescription: reasons.photos,
});

/** What iOS shows when it asks for a permission, in the language of the device. */
export const permissionReasons = {
  id: byInfoPlistKey({
    calendar: 'Sesafar menambahkan jadwal perjalanan ke kalender Anda dan memperbaruinya.',
    reminders: 'Sesafar tidak membaca atau mengubah pengingat Anda.',
    location:
      'Sesafar memakai lokasi Anda untuk menghitung jadwal salat, arah kiblat, dan jarak ke tempat terdekat, langsung di ponsel ini.',
    motion: 'Sesafar membaca sensor magnet untuk memeriksa ketepatan kompas kiblat.',
    camera: 'Sesafar memakai kamera untuk memotret paspor dan dokumen perjalanan Anda.',
    photos: 'Sesafar membuka foto yang Anda pilih untuk diunggah.',
  }),
  en: byInfoPlistKey({
    calendar: 'Sesafar adds your trip schedule to your calendar and keeps it up to date.',
    reminders: 'Sesafar does not read or change your reminders.',
    location:
      'Sesafar uses your location to work out prayer times, the qibla and how far nearby places are, all on this phone.',
    motion: 'Sesafar reads the magnetic sensor to check that the qibla compass can be trusted.',
    camera: 'Sesafar uses the camera to photograph your passport and travel documents.',
    photos: 'Sesafar opens the photos that you choose to upload.',
  }),
};
