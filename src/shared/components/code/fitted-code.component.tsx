import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../base/app-text.component';
import { spellCode } from './code.util';

/** Geist Mono's advance width is 0.6 em; the rest is a margin for rounding. */
const CHARACTER_WIDTH_EM = 0.62;
const MIN_FONT_SIZE = 28;

interface FittedCodeProps {
  code: string;
  maxFontSize: number;
  align?: 'center';
}

/** Shrinks the code to fit one line, and wraps it at MIN_FONT_SIZE. It is never truncated. */
export function FittedCode({
  code,
  maxFontSize,
  align,
}: FittedCodeProps): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const singleLineFontSize = Math.floor(
    width / (code.length * CHARACTER_WIDTH_EM),
  );
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.min(maxFontSize, singleLineFontSize),
  );
  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <AppText
        variant="code"
        color="onCodeCard"
        align={align}
        allowFontScaling={false}
        aria-label={spellCode(code)}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {code}
      </AppText>
    </View>
  );
}
