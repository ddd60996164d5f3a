import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { AppText } from './AppText';

function getInlineStyle() {
  return StyleSheet.flatten(screen.getByText('Hook').props.style);
}

function setSystemFontScale(platform: 'android' | 'ios', fontScale: number) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
}

afterEach(() => jest.restoreAllMocks());

it('clears the line height of text that shrinks to fit', () => {
  setSystemFontScale('ios', 1);

  render(<AppText adjustsFontSizeToFit>Hook</AppText>);

  expect(getInlineStyle()).toHaveProperty('lineHeight', undefined);
});

it('clears the line height on Android when the font scale exceeds its limit', () => {
  setSystemFontScale('android', 2);

  render(<AppText isCompact>Hook</AppText>);

  expect(getInlineStyle()).toHaveProperty('lineHeight', undefined);
});

it('keeps the line height of its variant on Android within the font scale limit', () => {
  setSystemFontScale('android', 1.15);

  render(<AppText isCompact>Hook</AppText>);

  expect(getInlineStyle()).not.toHaveProperty('lineHeight');
});
