import '@expo/metro-runtime';
import { browserServices } from '@/platform/browser';
import { saveForOffline } from '@/platform/browser/save-for-offline';
import { App, start } from './start';

// The server serves this build itself, so the API is at the page's own origin unless a setting says otherwise.
start(<App />, browserServices(process.env.EXPO_PUBLIC_API_URL || location.origin));
saveForOffline();
