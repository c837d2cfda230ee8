import { Fragment } from 'react';
import { View } from 'react-native';
import type { SoftKeyboard } from '../types/keyboard';

/** A browser moves the page clear of the keyboard by itself. */
export const softKeyboard: SoftKeyboard = { Provider: Fragment, Above: View, useHeight: () => 0 };
