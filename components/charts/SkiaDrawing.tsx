import {
  Canvas,
  CornerPathEffect,
  DashPathEffect,
  LinearGradient,
  Path,
  Points,
  RoundedRect,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { DrawingProps, Shape, Spot } from './shapes';

const CORNER = 6;

const trace = (run: Spot[]): string =>
  `M${run.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

function traceUnder(run: Spot[], foot: number): string {
  const corners = [...run.slice(-1), ...run.slice(0, 1)];
  return `${trace([...run, ...corners.map(({ x }) => ({ x, y: foot }))])}Z`;
}

function draw(shape: Shape, key: number, foot: number): ReactNode {
  const { color, opacity } = shape;
  if (shape.kind === 'box') {
    const { at, width, height, radius } = shape;
    const box = { ...at, width, height, color, opacity };
    return <RoundedRect key={key} r={radius} {...box} />;
  }
  const stroke = { style: 'stroke', strokeCap: 'round', opacity } as const;
  if (shape.kind === 'dots') {
    const dots = { points: shape.spots, strokeWidth: shape.size, color };
    return <Points key={key} mode="points" {...stroke} {...dots} />;
  }
  const runs = shape.runs.filter(run => run.length > 1);
  if (runs.length === 0) return null;
  if (shape.kind === 'wash') {
    const path = runs.map(run => traceUnder(run, foot)).join('');
    return (
      <Path key={key} path={path} opacity={opacity}>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: foot }}
          colors={[color, `${color}00`]}
        />
      </Path>
    );
  }
  const line = { path: runs.map(trace).join(''), strokeWidth: shape.width };
  return (
    <Path key={key} color={color} strokeJoin="round" {...stroke} {...line}>
      {shape.dash ? (
        <DashPathEffect intervals={shape.dash} />
      ) : (
        <CornerPathEffect r={CORNER} />
      )}
    </Path>
  );
}

/** Import `Drawing` instead: in a browser this module must not load before Skia has. */
export default function SkiaDrawing({
  shapes,
  width,
  height,
}: DrawingProps): ReactNode {
  return (
    <Canvas colorSpace="srgb" style={{ width, height }}>
      {shapes.map((shape, at) => draw(shape, at, height))}
    </Canvas>
  );
}
