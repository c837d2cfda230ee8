export const reportKinds = ['review', 'offering', 'message'] as const;
export type ReportKind = (typeof reportKinds)[number];

export const reportReasons = ['scam', 'misleading', 'offensive', 'personal_data', 'spam', 'other'] as const;

/** An `upheld` report was found to be right. */
export const reportStates = ['open', 'upheld', 'dismissed'] as const;
