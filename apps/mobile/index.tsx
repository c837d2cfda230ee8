import '@expo/metro-runtime';
import { phoneServices } from '@/platform/phone';
import { reminders } from '@/platform/phone/reminders';
import { App, start } from './start';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server before building the app');

start(<App />, { ...phoneServices(apiUrl), reminders });
