import '@expo/metro-runtime';
import { phoneServices } from '@/platform/phone';
import { startApp } from '@/start';
import { apiUrl } from './addresses';
import { createPollingChannel } from './polling-channel';
import { TestLogins } from './TestLogins';

startApp({ ...phoneServices(apiUrl), createNotificationChannel: createPollingChannel, WelcomeFooter: TestLogins });
