export const trips = {
  calledOff: (title: string): string => (title ? `Cancelled: ${title}` : 'Cancelled'),
};
