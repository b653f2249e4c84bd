import type {AppRuntime} from '../services/session/session.types';
import {createRequiredContext} from './required-context';

export const [RuntimeProvider, useRuntime] =
  createRequiredContext<AppRuntime>('RuntimeProvider');
