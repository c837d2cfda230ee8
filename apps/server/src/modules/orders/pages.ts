export const orderPage = (order: { id: string }): string => `/orders/${order.id}`;
export const linkPage = (linkId: string): string => `/pay/${linkId}`;
