import '@expo/metro-runtime';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { phoneServices } from '@/platform/phone';
import { start } from '@/start';
import { apiUrl } from './addresses';
import { createPollingChannel } from './polling-channel';
import { DevApp } from './DevApp';

// In Expo Go on Android, expo-notifications throws as soon as it is imported.
const { reminders }: Partial<typeof import('@/platform/phone/reminders')> =
  isRunningInExpoGo() && Platform.OS === 'android' ? {} : require('@/platform/phone/reminders');

start(<DevApp />, {
  ...phoneServices(apiUrl),
  reminders,
  createNotificationChannel: createPollingChannel,
});
