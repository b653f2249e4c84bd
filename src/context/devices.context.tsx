import {createRequiredContext} from './required-context';
import type {Devices} from '../devices/devices';

export const [DevicesProvider, useDevices] =
  createRequiredContext<Devices>('DevicesProvider');
