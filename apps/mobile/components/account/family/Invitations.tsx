import type { ReactNode } from 'react';
import { useFamily } from '@/hooks/account/use-family';
import { InvitationCard } from './InvitationCard';

/** For the screens where someone who was invited first looks for the pilgrim's trip. */
export function Invitations(): ReactNode {
  return useFamily().data?.invitations.map((link) => <InvitationCard key={link.id} link={link} />);
}
