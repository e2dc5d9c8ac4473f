// The one chunk that holds reanimated and gesture-handler. Reach it only through `import()`.
export { DragList } from './DragList';
export { SwipeBar } from './SwipeBar';
