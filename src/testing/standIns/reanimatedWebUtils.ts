export { default as createReactDOMStyle } from 'react-native-web/dist/cjs/exports/StyleSheet/compiler/createReactDOMStyle';
export { createTextShadowValue, createTransformValue } from 'react-native-web/dist/cjs/exports/StyleSheet/preprocess';
