export * from './app';
export * from './gestures';
export * from './network';
export * from './pickers';
export * from '../../../../dev/testing/fixtures';
export { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
