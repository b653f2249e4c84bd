import {screen} from '@testing-library/react-native';
import type {ReactTestRendererNode} from 'react-test-renderer';

function listBareStrings(node: ReactTestRendererNode): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(listBareStrings);
}

/** A string outside a Text is an error on a phone, but not in a browser or the test renderer. */
export function logBareStrings(): void {
  for (const text of listBareStrings(
    screen.toJSON() as ReactTestRendererNode,
  )) {
    console.error(`The string "${text}" is rendered outside a Text`);
  }
}
