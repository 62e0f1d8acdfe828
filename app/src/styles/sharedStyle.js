import { StyleSheet } from 'react-native';

/** Gives `styleOf`, with one shared style for each set of arguments, so that none is built twice. */
export function sharedStyle(styleOf) {
  const made = new Map();
  return (...choices) => {
    const key = choices.join();
    if (!made.has(key)) made.set(key, StyleSheet.create({ style: styleOf(...choices) }).style);
    return made.get(key);
  };
}
