import '@expo/metro-runtime';
import { reportCrash } from '@/lib/shell/crash-reports';
import { phoneServices } from '@/platform/phone';
import { watchErrors } from '@/platform/phone/errors';
import { reminders } from '@/platform/phone/reminders';
import { App, start } from './start';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server before building the app');

const services = { ...phoneServices(apiUrl), reminders };
watchErrors((kind, thrown) => reportCrash(services.serverLink, kind, thrown));
start(<App />, services);
