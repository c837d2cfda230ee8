import '@expo/metro-runtime';
import { browserServices } from '@/platform/browser';
import { start } from '@/start';
import { apiUrl } from './addresses';
import { createPollingChannel } from './polling-channel';
import { DevApp } from './DevApp';

start(<DevApp />, { ...browserServices(apiUrl), createNotificationChannel: createPollingChannel });
