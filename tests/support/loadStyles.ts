// Jest loads this module for global.css. Under test, NativeWind does not wrap React Native's
// components by itself, so the first import does that.
import 'react-native-css-interop/dist/runtime/components';

import { StyleSheet } from 'nativewind';

StyleSheet.registerCompiled(JSON.parse(process.env.COMPILED_STYLES));
