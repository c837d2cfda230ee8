import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

interface ToastOptions {
  tone?: 'plain' | 'wrong';
  action?: { label: string; onPress: () => void };
}

interface Toasts {
  current?: ToastOptions & { message: string };
  shownCount: number;
  /** A sheet covers the app, so each has a host, and the newest host draws. */
  hostIds: string[];
}

export const useToasts = create<Toasts>(() => ({ shownCount: 0, hostIds: [] }));

/** Says briefly that something happened. It can be called from anywhere. */
export function toast(message: string, options?: ToastOptions): void {
  useToasts.setState(({ shownCount }) => ({ current: { message, ...options }, shownCount: shownCount + 1 }));
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  useToasts.setState({ current: undefined });
}
