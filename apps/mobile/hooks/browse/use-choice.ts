import type { Offering } from '@sesafar/contract';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { readWish, type Wish } from '@/lib/browse/choice';

export interface Choosing {
  offering: Offering;
  wish: Wish;
  /** Takes only what changed. */
  onWish: (change: Wish) => void;
}

/** Keeps what is picked in the link, so that it survives a reload and signing in. */
export function useLinkedWish(): Omit<Choosing, 'offering'> {
  const navigation = useNavigation<{ setParams: (params: Wish) => void }>();
  return { wish: readWish(useLocalSearchParams()), onWish: (change) => navigation.setParams(change) };
}
