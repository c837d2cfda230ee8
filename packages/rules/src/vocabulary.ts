export const roles = ['pilgrim', 'family', 'partner', 'admin'] as const;
export type Role = (typeof roles)[number];

export const userStatuses = ['active', 'pending', 'suspended'] as const;
export type UserStatus = (typeof userStatuses)[number];

export const genders = ['female', 'male'] as const;
export type Gender = (typeof genders)[number];

export const languages = ['id', 'en'] as const;
export type Language = (typeof languages)[number];

export const linkStates = ['invited', 'accepted', 'revoked'] as const;

export const categories = ['package', 'visa', 'hotel', 'transport', 'guide', 'extra'] as const;
export type Category = (typeof categories)[number];

export const cities = ['makkah', 'madinah', 'jeddah'] as const;
export type City = (typeof cities)[number];

export const offeringStatuses = ['draft', 'published', 'archived'] as const;
export type OfferingStatus = (typeof offeringStatuses)[number];

export const partnerStates = ['pending', 'approved', 'refused', 'withdrawn', 'suspended'] as const;
export type PartnerState = (typeof partnerStates)[number];

export const units = ['person', 'room', 'seat', 'vehicle', 'group', 'item'] as const;
export type Unit = (typeof units)[number];

export const roomSharings = ['quad', 'triple', 'double'] as const;
export type RoomSharing = (typeof roomSharings)[number];

export const documentTypes = ['passport', 'photo', 'vaccination', 'visa', 'other'] as const;
export type DocumentType = (typeof documentTypes)[number];

export const documentStates = ['uploaded', 'verified', 'rejected'] as const;
export type DocumentState = (typeof documentStates)[number];

export const orderStatuses = [
  'draft',
  'awaiting_payment',
  'paid',
  'confirmed',
  'in_progress',
  'completed',
  'cancelled',
  'rejected',
  'refunded',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const paymentMethods = ['gateway', 'wallet'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const paymentPlans = ['full', 'deposit'] as const;
export type PaymentPlan = (typeof paymentPlans)[number];

/** A `closed` link's order has nothing left to pay. */
export const paymentLinkStates = ['open', 'paid', 'withdrawn', 'expired', 'closed'] as const;
export type PaymentLinkState = (typeof paymentLinkStates)[number];

/** What an order may still owe after it is booked. */
export const dueMatters = ['balance', 'documents'] as const;
export type DueMatter = (typeof dueMatters)[number];

export const paymentStates = ['open', 'failed', 'expired', 'succeeded'] as const;
export type PaymentState = (typeof paymentStates)[number];

/** `needs_account` and `to_transfer` follow a gateway's refusal: the payer names a bank account, an admin sends it. */
export const refundStates = ['pending', 'needs_account', 'to_transfer', 'sent'] as const;
export type RefundState = (typeof refundStates)[number];

/** Stray money never paid for anything. */
export const strayReasons = ['late', 'duplicate', 'wrong_amount'] as const;
/** A `credit` is an admin's refund of a part, and `excess` is what a payment brought beyond the balance. */
export const refundReasons = ['order_ended', 'withdrawal', 'credit', 'excess', ...strayReasons] as const;
export type RefundReason = (typeof refundReasons)[number];

export const cancelRequestStates = ['open', 'approved', 'declined'] as const;
export type CancelRequestState = (typeof cancelRequestStates)[number];

export const travellerStates = ['going', 'withdrawn'] as const;
export type TravellerState = (typeof travellerStates)[number];

/** Why an order ended, where nobody chose to end it. */
export const endReasons = ['hold_expired', 'no_answer', 'partner_suspended', 'account_suspended'] as const;
export type EndReason = (typeof endReasons)[number];

export const walletTxTypes = ['topup', 'payment', 'refund'] as const;
export type WalletTxType = (typeof walletTxTypes)[number];
