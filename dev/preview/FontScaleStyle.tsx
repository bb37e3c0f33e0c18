import typography from '../../src/theme/typography.json';

/** Scales each text variant as a phone does, up to the variant's maxScale. */
export function FontScaleStyle({fontScale}: {fontScale: number}) {
  if (fontScale === 1) {
    return null;
  }
  const rules = Object.entries(typography).map(([variant, style]) => {
    const scale = Math.min(fontScale, style.maxScale);
    const lineHeight =
      'lineHeight' in style ? `${style.lineHeight * scale}px` : 'normal';
    return `.phone-screen .text-${variant} {
      font-size: ${style.fontSize * scale}px;
      line-height: ${lineHeight};
    }`;
  });
  return <style>{rules.join('\n')}</style>;
}
