import type { ReactElement } from 'react';
import { View } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn() };

/** The wheels that iOS shows. A test fires their `change` event. */
export default function DateTimePicker(props: object): ReactElement {
  return <View testID="date-wheels" {...props} />;
}
