import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types/network';

// Left on, NetInfo keeps calling a Google address to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch: (onChange) => NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
