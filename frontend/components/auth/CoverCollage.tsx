import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { Column, Row } from '@/components/ui/Layout';
import { applyOpacity } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { fonts, textVariants } from '@/theme/typography';

import { COVER_DESIGNS } from './coverDesigns';

const COVER_SIZE = 120;
// Each row starts at another design, so no cover is next to its own copy.
const ROWS = [0, 2, 4, 1, 3, 0].map((offset) => [
  ...COVER_DESIGNS.slice(offset),
  ...COVER_DESIGNS.slice(0, offset),
]);

export function CoverCollage() {
  const { page } = useTheme().colors;
  return (
    <View aria-hidden style={styles.collage}>
      <Column gap="md" style={styles.grid}>
        {ROWS.map((designs, rowIndex) => (
          <Row key={rowIndex} gap="md">
            {designs.map(({ titleLines, background, foreground, motif }) => (
              <View key={background} style={[styles.cover, { backgroundColor: background }]}>
                <Svg width={COVER_SIZE} height={COVER_SIZE} viewBox="0 0 100 100">
                  {motif}
                  {titleLines.map((line, lineIndex) => (
                    <SvgText
                      key={line}
                      x={9}
                      y={77 + lineIndex * 14}
                      fill={foreground}
                      fontFamily={fonts.extraBold}
                      fontSize={textVariants.body.fontSize}
                    >
                      {line}
                    </SvgText>
                  ))}
                </Svg>
              </View>
            ))}
          </Row>
        ))}
      </Column>
      <LinearGradient
        colors={[applyOpacity(page, 0.85), applyOpacity(page, 0), applyOpacity(page, 0), page]}
        locations={[0, 0.2, 0.45, 0.98]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {
    flex: 1,
    minHeight: COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  grid: { position: 'absolute', transform: [{ rotate: '-10deg' }] },
  cover: { borderRadius: radii.xl, overflow: 'hidden' },
});
