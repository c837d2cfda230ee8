import type { ExpoConfig } from 'expo/config';

/** Apple's codes for why the libraries call these APIs. It may miss a statically linked library's own manifest. */
const reasons = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['1C8F.1', 'CA92.1'],
};

/** What the server keeps with an account, by Apple's names. The position is not among them: it stays on the phone. */
const linkedToAccount = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  // Vaccination certificates, and the care that a traveller needs.
  'Health',
  'SensitiveInfo',
  // The bank account for a refund or a payout, and the wallet.
  'PaymentInfo',
  'OtherFinancialInfo',
  'PurchaseHistory',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'CustomerSupport',
  'OtherUserContent',
  'UserID',
  'DeviceID',
  // Passport and identity numbers, gender and date of birth.
  'OtherDataTypes',
];
const anonymous = ['CrashData'];

export const privacyManifests: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyAccessedAPITypes: Object.entries(reasons).map(([category, codes]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: codes,
  })),
  NSPrivacyCollectedDataTypes: [...linkedToAccount, ...anonymous].map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: linkedToAccount.includes(type),
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
