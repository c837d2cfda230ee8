export const notifications = {
  title: 'Notifications',
  bell: 'Notifications, {{unread}} unread',
  unread: '{{unread}} unread',
  new: 'New',
  markAll: 'Mark all as read',
  open: 'Open',
  dismiss: 'Dismiss',
  empty: {
    title: 'No notifications yet',
    body: 'News of your orders, documents and payments will arrive here.',
  },
};
