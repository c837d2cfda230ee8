import '@expo/metro-runtime';
import { reportCrash } from '@/lib/shell/crash-reports';
import { browserServices } from '@/platform/browser';
import { watchErrors } from '@/platform/browser/errors';
import { saveForOffline } from '@/platform/browser/save-for-offline';
import { App, start } from './start';

// The server serves this build itself, so the API is at the page's own origin unless a setting says otherwise.
const services = browserServices(process.env.EXPO_PUBLIC_API_URL || location.origin);
watchErrors((kind, thrown) => reportCrash(services.serverLink, kind, thrown));
start(<App />, services);
saveForOffline();
