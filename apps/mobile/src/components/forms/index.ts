export * from './ChoiceFields';
export * from './DateTimeField';
export * from './Field';
export * from './FormScreen';
export * from './ImageField';
export * from './LocalizedTextField';
export * from './NumberFields';
export * from './TextFields';
