// Illustrations for Sign-in, each in a 100 × 100 box. They keep their colours in both themes.
import { Circle, Path, Rect } from 'react-native-svg';

const WAVEFORM_HEIGHTS = [16, 34, 44, 30, 18, 38, 26, 14, 32, 42, 24];
const RING_COLORS = ['#c2410c', '#ea580c', '#fb923c', '#fdba74', '#ffedd5'];
const WAVE_COLORS = ['#38bdf8', '#0284c7', '#075985', '#082f49'];
const STEP_COLORS = ['#4d9a3f', '#74bb4a', '#9adb56', '#bef264'];

export const COVER_DESIGNS = [
  {
    titleLines: ['LATE', 'SHOW'],
    background: '#fde68a',
    foreground: '#4c0519',
    motif: <Path d="M58 12a23 23 0 1 0 26 27 19 19 0 0 1-26-27z" fill="#be123c" />,
  },
  {
    titleLines: ['OPEN', 'SIGNAL'],
    background: '#1e1b4b',
    foreground: '#ffffff',
    motif: WAVEFORM_HEIGHTS.map((height, index) => (
      <Rect
        key={index}
        x={10 + index * 7.5}
        y={34 - height / 2}
        width={4}
        height={height}
        rx={2}
        fill="#a5b4fc"
      />
    )),
  },
  {
    titleLines: ['HIGH', 'TIDE'],
    background: '#bae6fd',
    foreground: '#ffffff',
    motif: WAVE_COLORS.map((color, index) => (
      <Path
        key={color}
        d={`M${-9 * index} ${17 + index * 12}q11-9 22 0t22 0t22 0t22 0t22 0t22 0V100H-30z`}
        fill={color}
      />
    )),
  },
  {
    titleLines: ['FIRST', 'LIGHT'],
    background: '#9a3412',
    foreground: '#ffffff',
    motif: RING_COLORS.map((color, index) => (
      <Circle key={color} cx={68} cy={31} r={44 - index * 8.5} fill={color} />
    )),
  },
  {
    titleLines: ['FAIR', 'VALUE'],
    background: '#14532d',
    foreground: '#ffffff',
    motif: STEP_COLORS.map((color, index) => (
      <Rect
        key={color}
        x={34 + index * 15}
        y={42 - index * 10}
        width={11}
        height={14 + index * 10}
        rx={2}
        fill={color}
      />
    )),
  },
];
