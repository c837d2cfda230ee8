export const files = {
  save: 'Save or share',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  rotate: 'Rotate',
  pdf: {
    body: 'This file opens in your PDF reader.',
    open: 'Open PDF',
    noReader: 'This phone has no app that opens PDFs.',
  },
};
