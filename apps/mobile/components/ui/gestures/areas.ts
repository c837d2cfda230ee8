export { Pinchable } from './Pinchable';
export { Swipeable } from './Swipeable';
export { Zoomable } from './Zoomable';
