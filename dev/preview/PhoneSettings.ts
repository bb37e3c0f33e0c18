import {ObservableFake} from '../fakes/ObservableFake';
import type {PhoneModelName} from './phoneModels';

export interface PhoneSettingsState {
  modelName: PhoneModelName;
  /** The system text size, from 1 to 2. */
  fontScale: number;
}

export class PhoneSettings extends ObservableFake<PhoneSettingsState> {
  constructor() {
    super({modelName: 'standard', fontScale: 1});
  }
}
