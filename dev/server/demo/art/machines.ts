import {
  baler,
  boomSprayer,
  cultivator,
  leveller,
  rotavator,
  seedDrill,
  thresher,
} from './implements';
import { shadow, type Svg } from './svg';
import { batterySprayer, chaffCutter, dripPipe, handSprayer, pump, sickle, weeder } from './tools';
import { combine, drone, tractor, trolley } from './vehicles';

const machines = {
  baler,
  batterySprayer,
  boomSprayer,
  chaffCutter,
  combine,
  cultivator,
  dripPipe,
  drone,
  handSprayer,
  leveller,
  pump,
  rotavator,
  seedDrill,
  sickle,
  thresher,
  tractor,
  trolley,
  weeder,
};
export type Machine = keyof typeof machines;

/** A machine about 350 wide, standing on the origin. */
export function drawMachine(machine: Machine, colour: string): Svg {
  return shadow(0, 0, 195) + machines[machine](colour);
}
