import type { ScreenComponents } from '../../navigation/routeTypes';
import { EmergencyCardEditorScreen } from './EmergencyCardEditorScreen';
import { EmergencyCardScreen } from './EmergencyCardScreen';

export type EmergencyParams = Record<'EmergencyCard' | 'EmergencyCardEditor', undefined>;

export const emergencyScreens: ScreenComponents<EmergencyParams> = {
  EmergencyCard: EmergencyCardScreen,
  EmergencyCardEditor: EmergencyCardEditorScreen,
};
