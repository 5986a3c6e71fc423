import { readFileSync } from 'node:fs';

export const COPYRIGHT_LINE = /^\s*(Copyright (\(c\)|©|\d{4})|\(c\) \d{4}).*$/gim;

const installed = (path: string) => readFileSync(`node_modules/${path}`, 'utf8');
const mit = (holder: string) => `Copyright (c) ${holder}\n\n${installed('react/LICENSE').replace(COPYRIGHT_LINE, '')}`;
const apache = (holder: string) => `Copyright (c) ${holder}\n\n${installed('typescript/LICENSE.txt')}`;

/** Works that reach the app inside a package whose own licence does not cover them. */
export const WORKS = {
  Ionicons: mit('2015-present Ionic (http://ionic.io/)'),
  'Noto Sans': installed('@expo-google-fonts/noto-sans/LICENSE_FONT'),
  'PaddleOCR PP-OCRv4': apache('2016 PaddlePaddle Authors. All Rights Reserved'),
};

/** For packages that are published without their licence file, or that are development dependencies and ship too. */
export const MISSING_TEXTS: [RegExp, string][] = [
  [/^(@react-native\/|metro-)/, installed('react-native/LICENSE')],
  [/^(@expo\/|expo-|unimodules-)/, installed('expo/LICENSE')],
  [/^onnxruntime-web$/, mit('Microsoft Corporation')],
  [/^@gutenye\//, mit('the Guten OCR authors')],
  [/^@nodable\//, mit('Amit Gupta')],
  [/^@bacons\//, installed('@bacons/apple-targets/LICENSE')],
  [/^standard-navigation$/, mit('Satyajit Sahoo')],
];
