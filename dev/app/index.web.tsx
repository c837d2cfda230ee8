import '@expo/metro-runtime';
import { browserServices } from '@/platform/browser';
import { startApp } from '@/start';
import { apiUrl } from './addresses';
import { createPollingChannel } from './polling-channel';
import { TestLogins } from './TestLogins';

startApp({ ...browserServices(apiUrl), createNotificationChannel: createPollingChannel, WelcomeFooter: TestLogins });
