export { TechScreen } from './TechScreen';
export { TechSheet } from './TechSheet';
