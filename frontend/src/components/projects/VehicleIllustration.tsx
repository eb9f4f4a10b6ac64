import Svg, { Circle, Path } from 'react-native-svg';

import type { ProjectType } from '../../domain/projectTypes';
import { VEHICLE_SHAPES, VEHICLE_VIEW_BOX } from './vehicleShapes';

export function VehicleIllustration({ type, width, color }: { type: ProjectType; width: number; color: string }) {
  const { bodyPath, strokePath, wheels } = VEHICLE_SHAPES[type];
  const height = (width * VEHICLE_VIEW_BOX.height) / VEHICLE_VIEW_BOX.width;
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${VEHICLE_VIEW_BOX.width} ${VEHICLE_VIEW_BOX.height}`}>
      <Path d={bodyPath} fill={color} fillRule="evenodd" />
      {strokePath && (
        <Path d={strokePath} fill="none" stroke={color} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" />
      )}
      {wheels.map(({ x, y, radius, tireWidth }) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill="none" stroke={color} strokeWidth={tireWidth} />
      ))}
    </Svg>
  );
}
