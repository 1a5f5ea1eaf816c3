import { processColor, StyleSheet } from 'react-native';
import NATIVE_STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import type { ReactTestInstance } from 'react-test-renderer';

const WORD_OR_PERCENT = /^([a-z][\w-]*|-?[\d.]+%)$/i;
const WEB_ONLY_WORDS = /^(inherit|initial|unset|fixed|sticky|grid|block|inline.*|(fit|min|max)-content)$/;

function isValid(name: string, value: unknown) {
  // React Navigation sets this on every platform, and a phone ignores it.
  if (name === 'visibility') return true;
  if (!(name in NATIVE_STYLES)) return false;
  if (/color$/i.test(name)) return typeof processColor(value) === 'number';
  // React Native parses these two from CSS text itself.
  if (typeof value !== 'string' || name === 'transform' || name === 'aspectRatio')
    return !Number.isNaN(value);
  return WORD_OR_PERCENT.test(value) && !WEB_ONLY_WORDS.test(value);
}

/** The declarations that reach a native view although only a browser would understand them. */
export function styleFaults(root: ReactTestInstance) {
  const declarations = root
    .findAll(({ type }) => typeof type === 'string')
    .flatMap(({ props }) => Object.entries(StyleSheet.flatten(props.style) ?? {}))
    .filter(([name, value]) => value !== undefined && !isValid(name, value));
  return [...new Set(declarations.map((declaration) => declaration.join(': ')))];
}
