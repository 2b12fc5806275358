export * from './ChoiceFields';
export * from './Field';
export * from './FormScreen';
export * from './NumberFields';
export * from './TextFields';
