import '@expo/metro-runtime';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { phoneServices } from '@/platform/phone';
import { startApp } from '@/start';
import { apiUrl } from './addresses';
import { createPollingChannel } from './polling-channel';
import { TestLogins } from './TestLogins';

// In Expo Go on Android, expo-notifications throws as soon as it is imported.
const { reminders }: Partial<typeof import('@/platform/phone/reminders')> =
  isRunningInExpoGo() && Platform.OS === 'android' ? {} : require('@/platform/phone/reminders');

startApp({
  ...phoneServices(apiUrl),
  reminders,
  createNotificationChannel: createPollingChannel,
  WelcomeFooter: TestLogins,
});
